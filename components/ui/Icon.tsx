import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import type { Colors } from '@/constants/theme';
import { useColors } from '@/utils/theme';

const ICONS = {
  ArrowLeft,
  Calendar,
  ChartColumn,
  Check,
  ChevronLeft,
  ChevronRight,
  CircleAlert,
  Clock,
  CloudOff,
  Flame,
  GraduationCap,
  House,
  Landmark,
  Lightbulb,
  Minus,
  Pause,
  Pencil,
  Plus,
  Receipt,
  Repeat,
  Settings,
  Target,
  ThumbsDown,
  ThumbsUp,
  Undo2,
  X,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

export const Icon = memo(function Icon({
  name,
  color = 'textMuted',
  size = 20,
}: Props): ReactElement {
  const Glyph = ICONS[name];
  return <Glyph color={useColors()[color]} size={size} aria-hidden />;
});

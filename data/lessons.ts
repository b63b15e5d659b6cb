import type { Lesson } from '@/types/content';

const DARK_PATTERNS = 'Mathur et al., Dark Patterns at Scale, 2019 (published data)';

export const LESSONS: Lesson[] = [
  {
    id: 'countdown',
    title: 'The clock on the sale',
    summary: 'What a countdown does to a decision, and how to test one.',
    topic: 'flash_sale',
    minutes: 2,
    helpsWith: ['excited'],
    pages: [
      'You open a shop to look at one pair of trainers. A banner says the sale ends in 14 minutes, and the seconds are running.\n\nA moment ago you were asking whether you want the shoes. Now you are asking whether you can check out in time. The timer has swapped the question.',
      'Deciding well takes a few dull steps: picturing when you would use the thing, remembering what you already own, checking the price somewhere else.\n\nEach takes a minute or two, and each is a chance for you to leave. A deadline makes all of them feel like a luxury you cannot afford.',
      'Some deadlines are real. Plenty are not. When researchers crawled about 11,000 shopping sites, they found 393 countdown timers and marked 157 of them as deceptive.\n\nIn a European check of 399 online shops, 42 were using fake timers. From the page alone, a fake one looks just like a real one.',
      'You can test a timer in a few seconds. Open the same page in a private window and compare the two clocks. If the new one starts again from the top, it was counting down for you alone.\n\nOr let it run out on purpose, reload, and see whether the price has moved.',
      'Suppose the deadline is real and you miss it. What you lose is the discount on something you had not decided to buy.\n\nSuppose you rush and regret it. What you lose is the whole price. Put the two amounts side by side, and the hurry usually looks like the larger risk.',
      'Next time you see a clock, cover it with your thumb and read the page again. Then ask: was I looking for this yesterday?\n\nIf you were, a good price is good news. If you were not, start a Pause and let the clock do whatever it was going to do.',
    ],
    sources: [DARK_PATTERNS, 'European Commission sweep of online shops, January 2023'],
    quiz: {
      question:
        'A timer shows 3 minutes left. In a private window it shows 15. What does that suggest?',
      options: [
        'The sale was extended for everyone',
        'The clock starts afresh for each visitor',
        'Private windows get better deals',
      ],
      answerIndex: 1,
      explanation:
        'A real deadline is the same moment for everyone. A clock that restarts for a new visitor is there to hurry you.',
    },
  },
  {
    id: 'endless-sale',
    title: 'The sale that never ends',
    summary: 'When the sale price is simply the price.',
    topic: 'flash_sale',
    minutes: 2,
    helpsWith: ['sale'],
    pages: [
      'Think of a shop that e-mails you often. Now try to remember a week when it had nothing on sale.\n\nThere was the spring event, the long weekend, the members’ preview, the last chance, and the last chance extended. The names change. The discount stays about where it was.',
      'A consumer group followed prices at 25 US chains for 24 weeks. At 21 of them, sale prices were advertised more than half of the time.\n\nWhen a price is on offer more often than not, it is the ordinary price. The higher one is the exception.',
      'Shops do this because a sale feels like an event. A lamp at 60 is just a lamp, and it will be there next month. The same lamp at 60, this weekend only, is a piece of luck.\n\nWalking past luck feels like losing something, even when you did not need a lamp.',
      'A sale also changes the story you tell yourself. “I spent 60” becomes “I saved 40”.\n\nOnly one of those shows up in your account. You saved 40 if you were truly about to pay 100. If you were about to pay nothing, the sale has cost you 60.',
      'Your inbox holds the evidence. Search it for the shop’s name and the word “off”, then look at the dates. If there is an offer every week or two, another is on its way.\n\nThat is useful to know. It means waiting costs you almost nothing.',
      'Turn the order around. Keep a short list of things you already want, with the price you would be happy to pay for each.\n\nWhen a sale arrives, check it against the list and look at nothing else. That way you choose the thing, and the sale only chooses the day.',
    ],
    sources: ['Consumers’ Checkbook, 2025'],
    quiz: {
      question:
        'You had no plan to buy a jacket. You buy one for 70, marked down from 120. What happened to your money?',
      options: ['You saved 50', 'You broke even', 'You spent 70'],
      answerIndex: 2,
      explanation:
        'A discount saves money only against what you would have paid anyway. Here that was nothing.',
    },
  },
  {
    id: 'only-two-left',
    title: 'Only two left',
    summary: 'Why running out makes things look better than they are.',
    topic: 'scarcity',
    minutes: 2,
    helpsWith: ['ad'],
    pages: [
      'You are half interested in a jumper. You pick your size, and a line appears under it: only 2 left.\n\nThe wool is the same, the colour is the same and the price is the same. Yet it seems a better jumper than it did five seconds ago.',
      'Two thoughts arrive together. One is that it must be good, since others have bought it. The other is that the choice is about to be taken away from you.\n\nThe second one does most of the work. Buying becomes a way to stop an uncomfortable feeling, and the jumper hardly comes into it.',
      'The number may well be true. A crawl of about 11,000 shopping sites found 632 low-stock messages, and only 17 were marked as deceptive.\n\nSo catching the shop in a lie is not much of a defence. A true message can still push you into something you did not want.',
      'Look at what the message leaves out. Two left out of how many? A shop that ordered three has sold one.\n\nLeft where: in this size, in this warehouse, from this seller? And left until when? Two on the shelf today says nothing about the delivery that is due on Thursday.',
      'Limited editions and drops go a step further. They are scarce because someone decided to make too few.\n\nEach one is rare, but there is a new rare thing every week. Think of the last one you missed. If you cannot remember what it was, you know how much missing this one will matter.',
      'Try imagining the opposite message: 5,000 in stock, and always will be. Would you buy it today?\n\nIf so, you want the thing. If you would shrug and say “maybe later”, it was the shortage you were answering. Tap “tell me when it is back” and close the page.',
    ],
    sources: [DARK_PATTERNS],
    quiz: {
      question:
        'A page says “only 2 left”, and it is true. What does that tell you about whether the item suits you?',
      options: ['Nothing', 'That it is good quality', 'That the price is fair'],
      answerIndex: 0,
      explanation:
        'A stock count is about the shop’s shelf. It depends on how many were ordered, and says nothing about your need for it.',
    },
  },
  {
    id: 'last-screen',
    title: 'The last screen',
    summary: 'Fees, extras and free-shipping lines at checkout.',
    topic: 'checkout_nudge',
    minutes: 2,
    helpsWith: ['convenience'],
    pages: [
      'The meal was 14 on the menu. Then came delivery, a service fee and a small-order fee. The button now says 23.\n\nYou would not have picked a 23 meal. But you have chosen the toppings, you can almost taste it, and starting again feels like work. You tap.',
      'Showing a price in pieces works because you decide at the first number. By the last screen you are no longer deciding, only finishing.\n\nIn a study of ticket buyers, those who saw the fees only at checkout spent about 21% more than those who saw them from the start.',
      'Then there is the bar that says you are 12 away from free shipping. Shipping costs 5, so you find something for 15 to avoid it.\n\nYou have now paid 10 more, and own a thing that you chose because of its price tag. Often the cheapest shipping is the kind you pay for.',
      'Checkout is also where extras turn up: a ticked box for protection, a trial that renews, a bright “yes” beside a faint “no thanks”.\n\nSmall pushes like these matter. In one experiment, mildly manipulative design more than doubled the number of people who signed up for a dubious service.',
      'Saved cards and one-tap buttons remove the last natural break, the half minute spent finding your wallet.\n\nYou can put it back. Delete the saved card from the one shop or app you regret most. You can still buy anything there. It will just take long enough for you to notice.',
      'Treat the final total as a brand-new offer. Say it in full: “This is dinner for 23.” Would you have tapped on that?\n\nThe minutes you spent filling the basket are gone whether you pay or not. Closing the page at the last screen is a perfectly good way to finish.',
    ],
    sources: ['Blake et al., 2021', 'Luguri and Strahilevitz, 2021'],
    quiz: {
      question:
        'Your basket is 38. Shipping is 5, or free from 50. You need nothing else. Which costs least?',
      options: ['Adding something for 12', 'Paying the 5 for shipping', 'They cost the same'],
      answerIndex: 1,
      explanation: 'Paying for shipping comes to 43. Reaching the free line comes to at least 50.',
    },
  },
  {
    id: 'first-number',
    title: 'The first number you see',
    summary: 'How a crossed-out price sets your sense of cheap.',
    topic: 'anchoring',
    minutes: 2,
    helpsWith: [],
    pages: [
      'What should a good frying pan cost? Most of us have only a rough idea, and the same goes for headphones, face cream and hotel rooms.\n\nSo when a label says “was 140, now 79”, it is doing you a favour of a kind. It hands you a number to measure from.',
      'That starting number is called an anchor. You adjust away from it, but seldom far enough. Next to 140, 79 feels modest. Next to a pan for 30, it would feel steep.\n\nThe effect has been measured many times. Across 53 studies, a first price had a moderate effect on what people would pay.',
      'Anchors are not always crossed out. The costliest bottle on a wine list makes the second costliest look sensible. A premium plan makes the middle plan look careful.\n\n“Worth 200” on a gift set is one too. In each case the seller picked the number that you compare with.',
      'Anchors also work inside a basket. After 900 for a phone, 45 for a case feels like small change.\n\nOn an ordinary Tuesday you might think hard about 45. It is the same 45, and it buys the same groceries, whatever happened to be standing next to it.',
      'It is hard to ignore a number once you have seen it, so get yours in first. Before you open the shop, finish this sentence: “I would be glad to pay up to…”\n\nType it into a note. Now every price is measured from your number, and the crossed-out one has less to do.',
      'If you have already seen their number, bring in a different one. Turn the price into hours of your work, or into something you love buying: four cinema trips, ten lunches.\n\nThen ask which you would rather have. A Pause does the hours for you once you set your hourly pay.',
    ],
    sources: ['Anchoring in Economics, a meta-analysis'],
    quiz: {
      question: 'Which habit protects you best from a “was 140” label?',
      options: [
        'Buying only at 40% off or more',
        'Choosing the middle option',
        'Setting your own price before you look',
      ],
      answerIndex: 2,
      explanation:
        'A percentage off and a middle option are both measured from numbers the seller chose. Your own price is not.',
    },
  },
  {
    id: 'everyone-has-it',
    title: 'Everyone seems to have it',
    summary: 'Borrowed wants, from pop-ups to your feed.',
    topic: 'social_proof',
    minutes: 2,
    helpsWith: ['friends'],
    pages: [
      'Two cafes stand side by side. One is full and one is empty. You pick the full one, and you are probably right.\n\nFollowing other people is a good shortcut when you can see the crowd for yourself. Online, the seller decides which crowd you see.',
      '“Someone near you just bought this.” “31 people are looking at it now.” A crawl of about 11,000 shopping sites found 313 notices like these, and marked 29 as deceptive.\n\nEven an honest one shows a single side. No pop-up tells you how many people looked and left, or sent it back.',
      'A feed builds a crowd in another way. Linger on one video about a water bottle and you are shown more of them. Within a week it seems that the whole world has that bottle.\n\nWhat you are seeing is your own attention, played back to you. Some of the people holding it were paid to.',
      'Often the want is for the scene around the thing: the tidy kitchen, the slow morning, the friends at the table. The parcel will hold only the thing.\n\nPicture it in your own home, on a wet weekday, beside what you already own. Does it still look as good there?',
      'Real company pulls too. One person orders another round or carries something to the till, and joining in feels like part of being together.\n\nIt helps to decide before you go, and to have an easy line ready: “I’m good for now.” Your friends came for you, and will hardly notice.',
      'Make one small rule: never buy inside the app where you saw it. Take a screenshot instead, and look through your screenshots at the weekend.\n\nWithout the music, the comments and the counter, most will have gone quiet. Any that you still want are more likely to be your own wants.',
    ],
    sources: [DARK_PATTERNS],
    quiz: {
      question:
        'The same product shows up in your feed five times in a week. What is the safest conclusion?',
      options: [
        'The feed has noticed your interest',
        'Most people own one',
        'It is better than the others',
      ],
      answerIndex: 0,
      explanation:
        'Feeds repeat what holds your attention, and sellers pay to appear. Seeing a thing often is not a count of happy owners.',
    },
  },
  {
    id: 'four-payments',
    title: 'Four easy payments',
    summary: 'How splitting a price shrinks it in your mind.',
    topic: 'checkout_nudge',
    minutes: 2,
    helpsWith: [],
    pages: [
      'The boots cost 160, and you hesitate. Just under the price is a smaller line: or 4 payments of 40.\n\nForty is fine. Forty is a dinner out. Nothing about the boots has changed, but the number you are weighing is a quarter of the one you will pay.',
      'The small wince you feel when paying is useful. It is the moment when you compare the thing with everything else that the money could be.\n\nPaying later splits the two apart. The pleasure arrives whole, today. The wince is cut into pieces and posted to next month.',
      'Shops offer this because it sells. In one study, people who took up buy now, pay later went on to spend about 6% more online.\n\nThat is no disaster on any one day. It is a steady lean in one direction, and hard to feel while it is happening.',
      'The real trouble is overlap. Forty for the boots, 25 for a gift, 30 for headphones: each looked small, and each was agreed on a different day.\n\nNow 95 leaves your account every time the payments come round, for things that already feel old. Depending on the plan, a missed one can add a fee.',
      'Instalments are most tempting when you feel you have earned something: payday, good news, the end of a hard week.\n\nWanting to mark the moment is fair. Look for a treat that you can pay for in full today, so that the bill does not outlast the celebration.',
      'Before you split a payment, multiply it back and say the whole price out loud. Then add up every instalment you already owe.\n\nIf you would still buy it in one go, fine. When you add the purchase here, enter the full price, so that you rate what it really cost.',
    ],
    sources: ['Kumar et al., Journal of Retailing, 2024'],
    quiz: {
      question: 'Something is offered as “4 payments of 35”. Which number should you decide on?',
      options: [
        '35, since that is all you pay today',
        '140, since that is what it costs',
        '70, as a middle ground',
      ],
      answerIndex: 1,
      explanation:
        'All four payments come out of your money. Splitting changes when you pay, and not how much.',
    },
  },
  {
    id: 'urge-passes',
    title: 'Letting an urge pass',
    summary: 'What to do when the purchase is really about a mood.',
    topic: 'other',
    minutes: 2,
    helpsWith: ['bored', 'stressed', 'sad', 'tired'],
    pages: [
      'It is late, the day was long, and you are scrolling through a shop with nothing in mind. Adding something to the basket gives a small lift. Paying gives another.\n\nBy the time the parcel comes, the lift has gone. It came from the buying, and the thing was along for the ride.',
      'There is nothing foolish in this. Shopping offers novelty when you are bored, control when you are stressed, and something to look forward to when you are low.\n\nThose are real needs. The trouble is only that this way of meeting them is brief, and it sends a bill.',
      'An urge feels as though it will keep growing until you give in. Left alone, it tends to fade.\n\nIn one piece of research, a 25-hour delay lowered people’s urge to buy. They were not told no. They were only asked to decide tomorrow.',
      'How you wait seems to matter. In the same research, a 10-minute delay, spent still browsing, did not significantly cut purchases.\n\nSo make the wait a real one. Close the shop, put the phone in another room, and let a night go by before you look at the thing again.',
      'Name the feeling, and give it something closer to what it wants. Bored: a walk, a game, a message to a friend. Stressed: a shower, or one small job finished. Tired: bed.\n\nChoose yours now, while you are calm, in the form “When I feel this, I will do that.”',
      'Your own ratings will show where to look. Tag each regret with its mood and trigger, and after a couple of weeks see which come up most.\n\nYou do not need to resist every urge. Catch the one that keeps coming back, start a Pause, and choose Wait 24h.',
    ],
    sources: ['Moser, doctoral thesis, 2020'],
    quiz: {
      question:
        'You feel a strong urge to buy something late at night. Which wait is most likely to help?',
      options: [
        'Ten minutes of reading its reviews',
        'Ten minutes of looking at similar things',
        'Closing the shop until tomorrow',
      ],
      answerIndex: 2,
      explanation:
        'A delay of about a day lowered the urge to buy. A short one spent still browsing did not significantly cut purchases.',
    },
  },
];

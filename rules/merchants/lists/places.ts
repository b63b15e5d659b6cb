// Model-labelled. Banks add a town and its region to a name. An underscore joins a town's words.

export const TOWNS = `
  london birmingham manchester leeds liverpool sheffield bristol newcastle nottingham leicester coventry
  bradford hull stoke stoke_on_trent wolverhampton derby southampton portsmouth plymouth brighton reading
  northampton luton milton_keynes bolton bournemouth norwich swindon oxford cambridge ipswich york
  peterborough exeter gloucester cheltenham bath chester lincoln worcester canterbury durham lancaster
  preston blackpool sunderland middlesbrough huddersfield wakefield doncaster rotherham barnsley
  stockport salford oldham wigan warrington watford slough croydon guildford woking crawley maidstone
  colchester chelmsford basingstoke winchester salisbury bedford loughborough mansfield chesterfield
  harrogate carlisle shrewsbury telford solihull warwick leamington st_albans stevenage heathrow gatwick
  stansted edinburgh glasgow aberdeen dundee inverness stirling cardiff swansea newport wrexham belfast
  dublin cork galway limerick waterford
  new_york brooklyn bronx manhattan los_angeles chicago houston phoenix philadelphia san_antonio
  san_diego dallas san_jose austin jacksonville fort_worth columbus charlotte san_francisco indianapolis
  seattle denver washington boston nashville detroit portland las_vegas memphis louisville baltimore
  milwaukee albuquerque tucson fresno sacramento atlanta omaha raleigh miami oakland minneapolis tulsa
  tampa orlando cleveland pittsburgh cincinnati new_orleans kansas_city oklahoma_city salt_lake_city
  st_louis honolulu madison boise spokane tacoma berkeley pasadena irvine anaheim richmond arlington
  buffalo boulder ann_arbor palo_alto mountain_view sunnyvale cupertino bellevue redmond scottsdale
  toronto montreal vancouver calgary ottawa edmonton winnipeg mississauga quebec halifax burnaby
  sydney melbourne brisbane perth adelaide canberra hobart auckland wellington christchurch
  berlin hamburg münchen munich köln frankfurt stuttgart düsseldorf dortmund essen leipzig bremen dresden
  hannover nürnberg duisburg bochum wuppertal bielefeld bonn münster karlsruhe mannheim augsburg
  wiesbaden kiel aachen braunschweig chemnitz magdeburg freiburg mainz lübeck erfurt rostock kassel
  potsdam heidelberg darmstadt regensburg würzburg ulm wien vienna graz linz salzburg innsbruck zürich
  genève geneva basel bern lausanne luzern winterthur
  paris marseille lyon toulouse nice nantes montpellier strasbourg bordeaux lille rennes reims grenoble
  dijon angers toulon rouen nancy metz brest amsterdam rotterdam den_haag s_gravenhage utrecht eindhoven
  groningen tilburg almere breda nijmegen haarlem arnhem leiden delft maastricht enschede schiphol
  bruxelles brussel brussels antwerpen gent leuven brugge liège luxembourg
  madrid barcelona valencia sevilla zaragoza málaga murcia palma bilbao alicante granada vigo lisboa lisbon
  porto braga coimbra roma rome milano milan napoli torino palermo genova bologna firenze bari venezia
  verona padova stockholm göteborg malmö uppsala lund solna oslo bergen trondheim stavanger københavn
  copenhagen aarhus odense aalborg helsinki espoo tampere vantaa turku oulu reykjavik tallinn riga vilnius
  warszawa warsaw kraków łódź wrocław poznań gdańsk gdynia szczecin katowice lublin praha prague brno
  ostrava bratislava budapest bucuresti sofia zagreb ljubljana beograd athens athina thessaloniki istanbul
  ankara izmir moscow moskva москва sankt_peterburg kazan kyiv kiev київ lviv minsk almaty astana tbilisi
  tel_aviv jerusalem dubai abu_dhabi doha riyadh cairo lagos nairobi johannesburg cape_town durban pretoria
  mumbai delhi new_delhi bangalore bengaluru hyderabad chennai pune kolkata gurgaon noida singapore
  kuala_lumpur bangkok jakarta manila hanoi hong_kong taipei shanghai beijing shenzhen seoul tokyo osaka
  kyoto são_paulo rio_de_janeiro belo_horizonte brasília curitiba porto_alegre buenos_aires santiago
  bogotá medellín lima ciudad_de_mexico cdmx guadalajara monterrey`;

/** States, provinces and countries, as banks write them in capitals. */
export const REGIONS = `
  AL AK AZ AR CA CO CT DC DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC
  ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY AB BC MB NB NL NS ON QC SK NSW VIC QLD TAS ACT
  GB UK US IE FR ES PT IT BE LU AT CH SE NO DK FI PL CZ HU RO GR TR RU UA KZ GE AU NZ SG HK JP CN BR MX ZA
  AE GBR USA IRL DEU FRA ESP PRT ITA NLD BEL LUX AUT CHE SWE NOR DNK FIN POL CZE HUN GRC TUR RUS UKR
  AUS NZL SGP HKG JPN CHN IND BRA MEX CAN ZAF ENG`;

/** Regions that are also words, or the end of a company's name. */
export const DOUBTFUL_REGIONS = 'CO IN OR ME OK HI ON IT AT BE NO LA DE AB SE US UK USA CAN ACT';

/** Most towns of two words start or end with one of these. */
export const TOWN_STARTS =
  'san santa los las el new fort ft st saint mount mt lake port west north south east bad';
export const TOWN_ENDS =
  'city beach park falls springs heights valley creek hills hill grove rapids bay';

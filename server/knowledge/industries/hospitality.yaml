# Hospitality: stays, meals, travel, events and days out.
- id: hospitality
  name: Hospitality
  one: a hospitality business
  field: hospitality
  names: [hospitality, hospitality industry, hospitality group, accommodation and food services, horeca, leisure and hospitality, hospitality company, hospitality business, hospitality sector, hospitality operator, hotels and restaurants]
  cues: [hospitality]
  hints: [leisure, collection]
  terms: [guest experience, front of house, back of house, tipping, guest satisfaction, seasonal staff, online reviews, table service, concierge, guest service, guest relations, guest loyalty, guest feedback, guest journey, hospitality management, hospitality staff, hospitality training, food and lodging, table reservations, service standards, gratuity, tronc, peak season, members club, private dining, mystery guest, licensed premises, lifestyle hospitality, five star service, hospitality tech, spend per head, pre opening, os and e, vip guests, dining experience, valet, cloakroom, welcome amenity]
  buyers: [hotel-manager, restaurant-manager, food-beverage-manager]

- id: hotels
  name: Hotels
  parent: hospitality
  one: a hotel business
  field: running hotels
  near: [travel, venues]
  names: [hotels, hotel group, hotel chain, boutique hotel, resort, lodging, hotels and motels, hostel, bed and breakfast, accommodation provider, holiday park, campground, serviced apartments, hotel operator, hotel company, hotel brand, hotel management company, inn, motel, guest house, bed and breakfasts hostels homestays, accommodation services, aparthotel, caravan park, rv park, hotelier]
  cues: [hotel, resort, inn, suites, motel, hostel, guest house, guesthouse, bed and breakfast, hoteles, albergo, pousada, ryokan, lodging, holiday park, campground, glamping, resort and spa, hotel and spa, safari lodge]
  hints: [lodge, palace, retreat, stay, manor]
  terms: [revpar, housekeeping, front desk, room rate, check in, guest room, occupancy, minibar, channel manager, guest amenities, room service, average daily rate, direct bookings, booking engine, hotel revenue management, rate parity, hotel pms, night audit, turndown, guest stay, hotel rooms, hotel guests, select service, extended stay, all inclusive, luxury hotel, budget hotel, beach resort, eco lodge, glamping, hotel spa, hotel lobby, key card, hotel toiletries, group bookings, hotel franchise, property improvement plan, room nights, late checkout, innkeeping, overnight stays]
  buyers: [hotel-manager, food-beverage-manager, procurement]

- id: restaurants
  name: Restaurants
  parent: hospitality
  one: "a restaurant, cafe or bar business"
  field: the restaurant trade
  near: [catering]
  names: [restaurants, restaurant group, restaurant chain, fast food, qsr, quick service restaurant, fast casual, fine dining, casual dining, food truck, eatery, takeaway, food services and drinking places, restaurant company, restaurant operator, restaurant franchise, diner, bistro, pizzeria, steakhouse, burger chain, pizza chain, mobile food services, restaurant business, food service, food and beverage services, farm to table, salad bar]
  cues: [restaurant, grill, bistro, trattoria, osteria, ristorante, restaurante, pizzeria, pizza, brasserie, steakhouse, diner, eatery, taqueria, sushi, burger, bbq, ramen, tacos, noodle, bar and grill, kitchen and bar, chophouse, izakaya, taverna, gasthaus, gaststatte, creperie, churrascaria, dhaba, curry house, smokehouse]
  hints: [kitchen, table, dining, eats, cantina]
  terms: [menu, covers, food cost, table booking, tasting menu, drive thru, commercial kitchen, michelin star, takeout, ghost kitchen, wine list, cuisine, dine in, dining room, small plates, prix fixe, a la carte, chefs table, menu development, menu engineering, restaurant pos, kitchen display, online ordering, table turn, prime cost, kitchen equipment, line cook, waitstaff, counter service, food hall, street food, dark kitchen, pizza, burgers, tacos, sushi, ramen, barbecue, fried chicken, supper club]
  buyers: [restaurant-manager, chef, food-beverage-manager, restaurateur]

- id: cafes
  name: Cafes
  parent: restaurants
  one: a cafe or coffee shop business
  field: running cafes
  near: [coffee-tea, bakeries]
  names: [cafes, coffee shop, coffee chain, coffeehouse, tea room, espresso bar, juice bar, coffee house, coffee bar, tea shop, cafe chain, sandwich shop, ice cream shop]
  cues: [cafe, coffee, coffee shop, coffee house, coffeehouse, espresso, caffe, tea room, tearoom, juice bar, kaffee, coffee bar]
  hints: [bean, brew, grind]
  terms: [barista, latte, espresso machine, flat white, brunch, oat milk, pastry case, takeaway cup, pour over, smoothie, espresso, cappuccino, americano, cortado, mocha, iced coffee, filter coffee, batch brew, latte art, barista training, bubble tea, boba, afternoon tea, acai bowl, sandwiches, panini, toastie, all day breakfast, light lunches, coffee cart, coffee kiosk, drive thru coffee, third wave, reusable cup, coffee and cake, coffee and pastries, milk frother, hot drinks, guest roaster, cafe culture]
  buyers: [restaurant-manager]

- id: bars
  name: Bars and pubs
  parent: restaurants
  one: a bar or pub business
  field: running bars and pubs
  near: [breweries]
  names: [bars and pubs, pub, cocktail bar, wine bar, nightclub, bars taverns and nightclubs, pub group, nightlife, bars and restaurants, bar, tavern, gastropub, sports bar, pub company, pubco, bar group, speakeasy]
  cues: [pub, tavern, cocktail bar, wine bar, taproom, saloon, nightclub, taphouse, alehouse, sports bar, public house, brewpub]
  hints: [bar, arms, lounge, tap]
  terms: [cocktail, draft beer, liquor license, mixology, happy hour, back bar, cellar management, pub quiz, late license, bar tab, craft cocktails, cocktail menu, bartending, beer garden, beer on tap, draught, beer lines, pub food, bar snacks, sunday roast, bottle service, dj nights, karaoke, trivia night, rooftop bar, dive bar, wet led, free house, tied house, publican, premises license, pour cost, bar inventory, last call, late night venue, night time economy, beverage program, barware, well drinks, cover charge]
  buyers: [restaurant-manager, food-beverage-manager, bar-manager]

- id: catering
  name: Catering
  parent: hospitality
  one: a catering company
  field: catering
  near: [restaurants, events]
  names: [catering, caterer, contract catering, contract caterer, catering company, food service contractor, corporate catering, institutional dining, foodservice operator, catering business, food service management, event caterer, wedding caterer, meal delivery service, food and beverage services]
  cues: [catering, caterers, dining services, traiteur, food service management, banqueting, school meals]
  hints: [cuisine, feast]
  terms: [buffet, canape, staff canteen, cafeteria, banquet, boxed lunch, event menu, inflight meals, meal service, dietary requirements, event catering, wedding catering, office catering, workplace dining, campus dining, school catering, hospital catering, patient meals, airline catering, stadium catering, camp catering, drop off catering, plated dinner, hors d oeuvres, grazing table, party platters, finger food, bowl food, food stations, chafing dish, central kitchen, cook chill, menu cycle, meal plan, meals on wheels, private chef, mobile bar, office lunch, craft services, banqueting]
  buyers: [chef, food-beverage-manager, procurement, catering-manager]

- id: travel
  name: Travel and tourism
  parent: hospitality
  one: a travel company
  field: travel and tourism
  near: [hotels, airlines]
  names: [travel and tourism, travel, tourism, travel agency, travel arrangements, leisure travel and tourism, travel tech, online travel agency, travel company, corporate travel, travel industry, travel brand, travel business, ota, travel management company, tmc, travel platform, tourism industry]
  cues: [travel, tourism, viajes, voyages, reisen, viaggi, turismo, reisburo]
  hints: [trip, getaways, destinations]
  terms: [itinerary, flight booking, package holiday, gds, business travel, travel insurance, honeymoon, visa service, tourist, hotel booking, vacation package, holiday booking, trip planning, luxury travel, leisure travel, group travel, family travel, solo travel, student travel, wellness travel, sustainable tourism, travel booking, travel deals, travel guide, travel rewards, travel policy, metasearch, bed bank, air ticketing, atol, abta, travelers, city break, backpacking, digital nomad, holiday rental, tailor made holidays, outbound travel, medical tourism]

- id: tour-operators
  name: Tour operators
  parent: travel
  one: a tour operator
  field: running tours
  near: [cruises, hotels]
  names: [tour operators, tour company, destination management company, dmc, adventure travel, safari operator, sightseeing transportation, tour business, safari company, travel operator, inbound operator, expedition company]
  cues: [tours, safaris, expeditions, vacations, excursions, treks, dmc, sightseeing, trekking, destination management]
  hints: [adventures, journeys, escapes, holidays]
  terms: [guided tour, group tour, safari, tour guide, day trip, inbound tourism, ecotourism, small group travel, walking tour, ground handler, escorted tour, private tour, food tour, bike tour, boat tour, coach tour, city tour, cultural tour, wildlife tour, school tours, self guided, multi day tour, sightseeing, excursion, trekking, hiking trips, rafting, scuba diving, whale watching, game drive, walking holidays, cycling holidays, ski holidays, pilgrimage, hop on, fixed departure, tour leader, tours and activities, local guides, land arrangements]

- id: cruises
  name: Cruises
  parent: travel
  one: a cruise line
  field: the cruise business
  near: [shipping]
  names: [cruises, cruise line, cruise company, cruise industry, cruise operator, cruise brand, river cruise line, cruise ship operator]
  cues: [cruises, cruise line, crociere, kreuzfahrten, cruceros, croisieres]
  terms: [cruise ship, shore excursion, river cruise, port of call, stateroom, onboard revenue, expedition cruise, embarkation, yacht charter, shipboard, ocean cruise, luxury cruise, small ship, cruise itinerary, cruise terminal, cruise port, cruise passengers, cruise fare, cruise booking, homeport, sea day, balcony cabin, shore side, onboard entertainment, onboard credit, drinks package, wave season, world cruise, repositioning cruise, fly cruise, dinner cruise, harbor cruise, liveaboard, lower berths, ship provisioning, crew contracts, muster drill, disembarkation, clia member]

- id: events
  name: Events industry
  parent: hospitality
  one: an events business
  field: putting on events
  near: [catering, festivals]
  names: [events industry, events services, event company, event agency, event management company, conference organizer, trade show organizer, event production, live events, mice, ticketing, event organizer, exhibition organizer, event planning company, av company, event management, events business]
  cues: [events, exhibitions, conferences, expo, event management, event production, audio visual, messe, eventos, evenements, tradeshow]
  hints: [live, productions, av, experiences, tickets]
  terms: [trade show, conference, exhibitor, delegate, event sponsorship, event registration, keynote, gala dinner, exhibition stand, attendee, corporate events, event planning, virtual event, hybrid event, event app, event ticketing, event logistics, event staffing, event design, event tech, awards ceremony, product launch event, company retreat, sales kickoff, incentive travel, networking event, expo, trade fair, booth design, badge printing, lead retrieval, breakout session, call for speakers, run of show, audio visual, led wall, concert promotion, party planning, hosted buyer, venue sourcing]
  buyers: [event-planner]

- id: venues
  name: Venues
  parent: events
  one: an events venue
  field: running a venue
  near: [hotels, performing-arts]
  names: [venues, event venue, conference center, convention center, music venue, arena, stadium, event space, wedding venue, concert hall, concert venue, exhibition center, banquet hall, venue operator, function center]
  cues: [convention center, conference center, arena, stadium, event center, exhibition center, banquet hall, ballroom, venue, amphitheater, music hall, fairgrounds]
  hints: [hall, barn, pavilion]
  terms: [venue hire, seating capacity, box office, room block, load in, concessions, private hire, floor plan, site visit, green room, venue rental, venue management, venue booking, function room, ballroom, meeting space, event hall, exhibit hall, auditorium, breakout rooms, day delegate rate, premium seating, hospitality suite, naming rights, crowd flow, event day, in house av, in house catering, exclusive use, barn venue, rooftop venue, standing capacity, theater style, rigging points, loading bay, ushers, stewarding, concourse, live music, amphitheater]
  buyers: [event-planner, facilities, food-beverage-manager, venue-manager]

- id: weddings
  name: Weddings
  parent: events
  one: a wedding business
  field: the wedding trade
  near: [venues, photography]
  names: [weddings, wedding industry, wedding business, bridal, wedding vendor, wedding supplier, bridal shop, wedding planning company, wedding company, bridal brand]
  cues: [weddings, bridal, brides, bodas, hochzeit, mariage]
  hints: [vows, knot]
  terms: [bride, wedding dress, wedding reception, elopement, ceremony, bridesmaid, destination wedding, wedding flowers, wedding cake, groom, wedding planning, wedding day, wedding ceremony, wedding invitations, wedding photography, wedding videography, wedding registry, wedding favors, wedding decor, wedding dj, wedding fair, wedding website, bridal gown, bridal makeup, bridal party, bridal shower, veil, tuxedo, groomsmen, officiant, celebrant, vow renewal, engaged couples, save the date, rehearsal dinner, bachelorette, hen party, micro wedding, first dance, day of coordination]
  buyers: [wedding-planner]

- id: attractions
  name: Attractions
  parent: hospitality
  one: a visitor attraction
  field: visitor attractions
  near: [museums]
  names: [attractions, theme park, amusement park, zoo, aquarium, amusement parks and arcades, visitor attraction, recreational facilities, ski resort, zoos and botanical gardens, family entertainment center, water park, skiing facilities, recreational facilities and services, botanical garden, tourist attraction, escape room, bowling alley, leisure attraction, museums historical sites and zoos]
  cues: [zoo, aquarium, theme park, amusement, water park, waterpark, adventure park, botanical garden, botanic garden, escape room, safari park, ski resort, ski area, bowling, trampoline park]
  hints: [park, adventure, world]
  terms: [roller coaster, season pass, visitor numbers, timed entry, ride safety, animal exhibit, immersive experience, lift ticket, arcade, queue management, thrill ride, dark ride, water slide, ferris wheel, carousel, themed entertainment, animatronics, mini golf, go kart, laser tag, trampoline park, soft play, zip line, ropes course, observation deck, petting zoo, animal encounter, zookeeping, annual pass, gate admission, park guests, day out, family attraction, chairlift, snowmaking, ski pass, location based entertainment, iaapa, virtual queue, birthday parties]
  buyers: [attraction-manager]

- id: casinos
  name: Casinos and betting
  parent: hospitality
  one: a gambling business
  field: the gambling business
  near: [hotels]
  names: [casinos and betting, casino, gambling, betting, gambling facilities and casinos, igaming, sports betting, sportsbook, bookmaker, lottery, gambling company, betting company, gaming operator, online casino, casino operator]
  cues: [casino, betting, bet, lottery, sportsbook, bookmakers, bingo, poker, casino resort, hotel and casino, igaming]
  hints: [gaming]
  terms: [slot machine, table games, odds, responsible gambling, wagering, gaming license, jackpot, roulette, player loyalty, blackjack, poker, baccarat, craps, bingo, slots, live dealer, casino floor, high roller, croupier, gross gaming revenue, house edge, in play betting, parlay, betting exchange, betting shop, fantasy sports, horse betting, pari mutuel, scratch cards, lotto, sweepstakes casino, problem gambling, safer gambling, self exclusion, tribal gaming, gaming commission, free bet, bettors, punters, players club]
  buyers: [casino-manager]

# Hospitality: stays, meals, travel, events and days out.
- id: hospitality
  name: Hospitality
  one: a hospitality business
  field: hospitality
  names: [hospitality, hospitality industry, hospitality group, accommodation and food services, horeca, leisure and hospitality]
  cues: [hospitality]
  hints: [leisure, collection]
  terms: [guest experience, front of house, back of house, reservation, tipping, guest satisfaction, seasonal staff, online reviews, table service, concierge]
  buyers: [hotel-manager, restaurant-manager, food-beverage-manager]

- id: hotels
  name: Hotels
  parent: hospitality
  one: a hotel business
  field: running hotels
  near: [travel, venues]
  names: [hotels, hotel group, hotel chain, boutique hotel, resort, lodging, hotels and motels, hostel, bed and breakfast, accommodation provider, holiday park, campground, serviced apartments]
  cues: [hotel, resort, inn, suites, motel, hostel, guest house, guesthouse, bed and breakfast, hoteles, albergo, pousada, ryokan, lodging, holiday park, campground, glamping, resort and spa, hotel and spa, safari lodge]
  hints: [lodge, palace, retreat, stay, manor]
  terms: [revpar, housekeeping, front desk, room rate, check in, guest room, occupancy, minibar, channel manager, guest amenities, room service]
  buyers: [hotel-manager, food-beverage-manager, procurement]

- id: restaurants
  name: Restaurants
  parent: hospitality
  one: "a restaurant, cafe or bar business"
  field: the restaurant trade
  near: [catering]
  names: [restaurants, restaurant group, restaurant chain, fast food, qsr, quick service restaurant, fast casual, fine dining, casual dining, food truck, eatery, takeaway, food services and drinking places]
  cues: [restaurant, grill, bistro, trattoria, osteria, ristorante, restaurante, pizzeria, pizza, brasserie, steakhouse, diner, eatery, taqueria, sushi, burger, bbq, ramen, tacos, noodle, bar and grill, kitchen and bar, chophouse, izakaya, taverna]
  hints: [kitchen, table, dining, eats, cantina]
  terms: [menu, covers, food cost, table booking, tasting menu, drive thru, commercial kitchen, michelin star, takeout, ghost kitchen, wine list]
  buyers: [restaurant-manager, chef, food-beverage-manager]

- id: cafes
  name: Cafes
  parent: restaurants
  one: a cafe or coffee shop business
  field: running cafes
  near: [coffee-tea, bakeries]
  names: [cafes, coffee shop, coffee chain, coffeehouse, tea room, espresso bar, juice bar]
  cues: [cafe, coffee, coffee shop, coffee house, coffeehouse, espresso, caffe, tea room, tearoom, juice bar, kaffee, coffee bar]
  hints: [bean, brew, grind]
  terms: [barista, latte, espresso machine, flat white, brunch, oat milk, pastry case, takeaway cup, pour over, smoothie]
  buyers: [restaurant-manager]

- id: bars
  name: Bars and pubs
  parent: restaurants
  one: a bar or pub business
  field: running bars and pubs
  near: [breweries]
  names: [bars and pubs, pub, cocktail bar, wine bar, nightclub, bars taverns and nightclubs, pub group, nightlife, bars and restaurants]
  cues: [pub, tavern, cocktail bar, wine bar, taproom, saloon, nightclub, taphouse, alehouse, sports bar, public house, brewpub]
  hints: [bar, arms, lounge, tap]
  terms: [cocktail, draft beer, liquor license, mixology, happy hour, back bar, cellar management, pub quiz, late license, bar tab]
  buyers: [restaurant-manager, food-beverage-manager]

- id: catering
  name: Catering
  parent: hospitality
  one: a catering company
  field: catering
  near: [restaurants, events]
  names: [catering, caterer, contract catering, contract caterer, catering company, food service contractor, corporate catering, institutional dining, foodservice operator]
  cues: [catering, caterers, dining services, traiteur, food service management, banqueting, school meals]
  hints: [cuisine, feast]
  terms: [buffet, canape, staff canteen, cafeteria, banquet, boxed lunch, event menu, inflight meals, meal service, dietary requirements]
  buyers: [chef, food-beverage-manager, procurement]

- id: travel
  name: Travel and tourism
  parent: hospitality
  one: a travel company
  field: travel and tourism
  near: [hotels, airlines]
  names: [travel and tourism, travel, tourism, travel agency, travel arrangements, leisure travel and tourism, travel tech, online travel agency, travel company, corporate travel, travel industry]
  cues: [travel, tourism, viajes, voyages, reisen, viaggi, turismo, reisburo]
  hints: [trip, getaways, destinations]
  terms: [itinerary, flight booking, package holiday, gds, business travel, travel insurance, honeymoon, visa service, tourist, hotel booking]

- id: tour-operators
  name: Tour operators
  parent: travel
  one: a tour operator
  field: running tours
  names: [tour operators, tour company, destination management company, dmc, adventure travel, safari operator, sightseeing transportation]
  cues: [tours, safaris, expeditions, vacations, excursions, treks, dmc, sightseeing, trekking, destination management]
  hints: [adventures, journeys, escapes, holidays]
  terms: [guided tour, group tour, safari, tour guide, day trip, inbound tourism, ecotourism, small group travel, walking tour, ground handler]

- id: cruises
  name: Cruises
  parent: travel
  one: a cruise line
  field: the cruise business
  near: [shipping]
  names: [cruises, cruise line, cruise company, cruise industry, cruise operator]
  cues: [cruises, cruise line, crociere, kreuzfahrten, cruceros, croisieres]
  terms: [cruise ship, shore excursion, river cruise, port of call, stateroom, onboard revenue, expedition cruise, embarkation, yacht charter, shipboard]

- id: events
  name: Events industry
  parent: hospitality
  one: an events business
  field: putting on events
  near: [catering, festivals]
  names: [events industry, events services, event company, event agency, event management company, conference organizer, trade show organizer, event production, live events, mice, ticketing]
  cues: [events, exhibitions, conferences, expo, event management, event production, audio visual, messe, eventos, evenements, tradeshow]
  hints: [live, productions, av, experiences, tickets]
  terms: [trade show, conference, exhibitor, delegate, event sponsorship, staging, event registration, keynote, gala dinner, exhibition stand, attendee]
  buyers: [event-planner]

- id: venues
  name: Venues
  parent: events
  one: an events venue
  field: running a venue
  near: [hotels, performing-arts]
  names: [venues, event venue, conference center, convention center, music venue, arena, stadium, event space, wedding venue]
  cues: [convention center, conference center, arena, stadium, event center, exhibition center, banquet hall, ballroom, venue, amphitheater, music hall, fairgrounds]
  hints: [hall, barn, pavilion]
  terms: [venue hire, seating capacity, box office, room block, load in, concessions, private hire, floor plan, site visit, green room]
  buyers: [event-planner, facilities, food-beverage-manager]

- id: weddings
  name: Weddings
  parent: events
  one: a wedding business
  field: the wedding trade
  near: [venues, photography]
  names: [weddings, wedding industry, wedding business, bridal, wedding vendor, wedding supplier]
  cues: [weddings, bridal, brides, bodas, hochzeit, mariage]
  hints: [vows, knot]
  terms: [bride, wedding dress, wedding reception, elopement, ceremony, bridesmaid, destination wedding, wedding flowers, wedding cake, groom]

- id: attractions
  name: Attractions
  parent: hospitality
  one: a visitor attraction
  field: visitor attractions
  near: [museums]
  names: [attractions, theme park, amusement park, zoo, aquarium, amusement parks and arcades, visitor attraction, recreational facilities, ski resort, zoos and botanical gardens, family entertainment center]
  cues: [zoo, aquarium, theme park, amusement, water park, waterpark, adventure park, botanical garden, botanic garden, escape room, safari park, ski resort, ski area, bowling, trampoline park]
  hints: [park, adventure, world]
  terms: [roller coaster, season pass, visitor numbers, timed entry, ride safety, animal exhibit, immersive experience, lift ticket, arcade, queue management]

- id: casinos
  name: Casinos and betting
  parent: hospitality
  one: a gambling business
  field: the gambling business
  near: [hotels]
  names: [casinos and betting, casino, gambling, betting, gambling facilities and casinos, igaming, sports betting, sportsbook, bookmaker, lottery]
  cues: [casino, betting, bet, lottery, sportsbook, bookmakers, bingo, poker, casino resort, hotel and casino, igaming]
  hints: [gaming]
  terms: [slot machine, table games, odds, responsible gambling, wagering, gaming license, jackpot, roulette, player loyalty, blackjack]

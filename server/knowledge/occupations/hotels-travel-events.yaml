# Hotels, travel, attractions and events.
- id: hotel-manager
  name: Hotel manager
  plural: hotel managers
  near: [front-office-manager, food-beverage-manager]
  titles: [hotel manager, hotel general manager, hotelier, hotel owner, hotel director, hotel operator, resort manager, innkeeper, lodge manager, hostel manager, motel manager, guest house owner, hospitality manager, hoteldirektor, director de hotel, directora de hotel, directeur d'hôtel, directrice d'hôtel, direttore d'albergo, gerente de hotel, hotelmanager, hoteldirektorin, b&b owner, hotelero]
  areas: [hotel operations, resort operations, rooms division]
  at:
    - { industries: [hotels], titles: [general manager, gm, manager, owner, proprietor, resident manager, assistant general manager, cluster general manager, area general manager, executive assistant manager, rooms, property manager] }
  industries: [hotels]
  duty: run a hotel's service, staff and profit
  leads: own a hotel's budget and approve its suppliers
  terms: [guest satisfaction, occupancy, revpar, pre opening, brand standards, boutique hotel, goppar, guest reviews, hotel opening, five star, select service, full service hotel, hotel p&l, forbes standards, hotel renovation, bed and breakfast, owner relations, luxury resort, tripadvisor, room inventory]
  buys: [hotel software, property management system, guest amenities, linen, hotel furniture, laundry services, mattresses, towels, door locks, guest wifi, toiletries, minibar products]

- id: front-office-manager
  name: Front office manager
  plural: front office managers
  near: [hotel-manager]
  titles: [front office manager, hotel receptionist, front desk agent, night auditor, concierge, guest service agent, reservations agent, bellman, chef de réception, jefe de recepción, empfangschef, réceptionniste]
  areas: [guest services, guest relations, guest experience]
  at:
    - { industries: [hotels, cruises], titles: [front office, front desk, reception, receptionist, reservations, duty manager, night manager, butler, porter] }
  industries: [hotels]
  duty: welcome guests and handle their stays
  terms: [opera pms, guest request, room allocation, guest complaint, night audit, room upsell, vip arrival, guest folio, clefs d'or, service recovery, overbooking, room assignment, bell desk, guest recognition, hotel reception, late checkout, guest check in, guest check out]
  buys: [guest messaging, self check in]

- id: hotel-revenue-manager
  name: Hotel revenue manager
  plural: hotel revenue managers
  near: [hotel-manager]
  titles: [hotel revenue manager, yield manager]
  areas: [yield management]
  at:
    - { industries: [hotels, cruises], titles: [revenue manager, revenue management, director of revenue, revenue analyst, revenue strategy, distribution] }
  industries: [hospitality]
  duty: set room prices and choose booking channels
  leads: own pricing strategy and its systems
  terms: [revpar, average daily rate, dynamic pricing, rate parity, comp set, str report, duetto, booking pace, displacement analysis, direct booking, rate strategy, channel mix, room rate, length of stay, rate shopping, online travel agency, hotel adr, gds distribution]
  buys: [revenue management system, channel manager, booking engine]

- id: housekeeping-manager
  name: Housekeeping manager
  plural: housekeeping managers
  near: [cleaning-manager, hotel-manager]
  titles: [housekeeping manager, executive housekeeper, head housekeeper, housekeeping supervisor, linen manager, gouvernante générale, gobernanta, hausdame, governante]
  areas: [housekeeping]
  industries: [hotels]
  duty: keep rooms clean, stocked and ready
  leads: own housekeeping budgets and suppliers
  terms: [room inspection, linen, room turnover, par level, turndown, rooms cleaned, public areas, linen inventory, room attendants, minutes per room, lost and found, on premise laundry, guest room cleanliness, hotsos, stayover, housekeeping cart, deep clean, room status]
  buys: [linen, laundry services, cleaning supplies, guest amenities, towels, bedding, vacuum cleaners]

- id: event-planner
  name: Event planner
  plural: event planners
  near: [wedding-planner, venue-manager]
  titles: [event planner, event manager, event coordinator, event producer, event organiser, event director, meeting planner, conference organiser, conference producer, conference manager, exhibition manager, exhibition organiser, trade show manager, party planner, event designer, festival organiser, festival director, festival producer, eventmanager, eventmanagerin, organizador de eventos, chef de projet événementiel]
  areas: [event, event management, special events, meetings and events, conference services, event production, event operations, eventos, événementiel]
  at:
    - { industries: [events, festivals], titles: [producer, planner, show director, project manager] }
  industries: [events]
  duty: plan events and book venues and suppliers
  leads: own event budgets and choose the suppliers
  terms: [event planning, venue sourcing, run of show, delegate registration, trade show, offsite, cvent, corporate event, conference planning, room block, event logistics, awards ceremony, incentive travel, hybrid event, product launch event, banquet event order, company retreat, holiday party, gala dinner, exhibitor management, attendee management]
  buys: [venues, catering, audio visual, event software, speakers, entertainment, event staffing]

- id: wedding-planner
  name: Wedding planner
  plural: wedding planners
  is: event-planner
  near: [venue-manager, florist]
  titles: [wedding planner, wedding coordinator, wedding designer, wedding stylist, bridal consultant, hochzeitsplanerin]
  areas: [wedding]
  at:
    - { industries: [weddings], titles: [planner, coordinator, owner] }
  industries: [weddings]
  duty: plan weddings and recommend their suppliers
  terms: [wedding venue, destination wedding, wedding ceremony, seating plan, wedding budget, day of coordination, elopement, bride, wedding reception, wedding vendor, wedding timeline, tablescape, rehearsal dinner, save the date, getting married, luxury wedding, sangeet, engagement party]
  buys: [flowers, wedding photography, catering, venues, wedding cakes]

- id: venue-manager
  name: Venue manager
  plural: venue managers
  near: [event-planner]
  titles: [venue manager, theatre manager, arena manager, stadium manager, box office manager, front of house manager, cinema manager, convention centre manager]
  areas: [venue operations, box office, stadium operations, ticket operations]
  at:
    - { industries: [venues, performing-arts], titles: [house manager, front of house, ticketing] }
    - { industries: [venues], titles: [general manager, gm, manager, owner] }
    - { industries: [sports-teams], areas: [ticketing, matchday, stadium] }
  industries: [venues]
  duty: run venues and the events that they host
  leads: decide a venue's bookings and suppliers
  terms: [venue hire, crowd management, premises licence, seating capacity, event day operations, concessions, private hire, matchday operations, stewarding, seat map, auditorium, dry hire, event space, venue booking, safety certificate, ticketmaster, event ticketing, crowd ingress]
  buys: [ticketing software, event security, audio visual, concessions]

- id: travel-agent
  name: Travel agent
  plural: travel agents
  near: [tour-operator]
  titles: [travel agent, travel consultant, travel advisor, travel adviser, travel designer, travel planner, travel counsellor, travel specialist, cruise consultant, travel manager, agente de viajes, agent de voyage, reiseberater, reisadviseur, agente di viaggio]
  at:
    - { industries: [travel], titles: [agent, consultant, advisor] }
  duty: plan and book trips for clients
  terms: [itinerary, amadeus, sabre, honeymoon, luxury travel, flight booking, tailor made holiday, cruise booking, all inclusive, trip planning, fare rules, galileo gds, abta, vacation planning, bucket list trip, family holiday, round the world, disney vacation, virtuoso agency]
  buys: [tours, hotel rooms, travel insurance]

- id: tour-operator
  name: Tour operator
  plural: tour operators
  near: [travel-agent, tour-guide]
  titles: [tour operator, safari operator, destination manager, outfitter]
  areas: [tour operations, destination management]
  at:
    - { industries: [tour-operators], titles: [owner, product manager, contracting manager] }
  industries: [travel, tour-operators]
  duty: put tours together and contract their suppliers
  terms: [package holiday, group travel, inbound tourism, dmc, adventure travel, escorted tour, atol, fit travel, ground arrangements, hotel contracting, safari, small group tour, multi day tour, travel trade, coach tour, net rate, trekking, ecotourism]
  buys: [hotel rooms, coach hire, excursions, tour booking software]

- id: tour-guide
  name: Tour guide
  plural: tour guides
  near: [tour-operator, outdoor-instructor]
  titles: [tour guide, tourist guide, tour leader, tour director, safari guide, walking guide, museum guide, holiday rep, cruise director, guía turístico, guide conférencier, reiseleiter, gästeführer, guida turistica]
  at:
    - { industries: [travel, attractions], titles: [guide, tour manager] }
  duty: lead visitors and explain what they see
  terms: [guided tour, walking tour, sightseeing, local history, shore excursion, blue badge, food tour, city tour, private tour, game drive, tour commentary, ghost tour, tour group, heritage walk, wine tour, bike tour, guided day trip, city guide]

- id: tourism-officer
  name: Tourism officer
  plural: tourism officers
  near: [tour-operator, marketing]
  titles: [tourism officer, destination marketer]
  areas: [tourism, destination marketing, visitor economy, tourism development]
  duty: draw visitors to a place
  leads: set tourism strategy and fund its campaigns
  terms: [tourist board, visitor numbers, convention bureau, fam trip, sustainable tourism, dmo, visitor spend, place branding, overtourism, tourism strategy, bed tax, visitor centre, overnight stays, rural tourism, travel trade, cultural tourism, destination brand, business tourism]
  buys: [visitor data, destination advertising]

- id: attraction-manager
  name: Attraction manager
  plural: attraction managers
  near: [venue-manager]
  titles: [attraction manager, theme park manager, ride operations manager, holiday park manager, campground manager]
  areas: [visitor experience, visitor services, park operations, visitor operations]
  at:
    - { industries: [attractions], titles: [general manager, park manager, duty manager] }
  industries: [attractions]
  duty: run visitor sites and look after their guests
  terms: [visitor flow, queue management, season pass, ride safety, timed entry, theme park, water park, roller coaster, per cap spend, iaapa, annual pass, escape room, family entertainment, gate admissions, holiday park, ride throughput, seasonal attraction, glamping]
  buys: [ticketing software, audio guides, rides]

- id: casino-manager
  name: Casino manager
  plural: casino managers
  near: [hotel-manager]
  titles: [casino manager, pit boss, croupier, casino dealer, casino host, poker dealer]
  areas: [table games, casino operations, slot operations]
  at:
    - { industries: [casinos], titles: [dealer, gaming, general manager] }
  industries: [casinos]
  duty: run gaming floors and look after players
  terms: [blackjack, slot machine, responsible gambling, gaming licence, high roller, baccarat, roulette, craps, casino floor, player development, title 31, casino cage, table drop, sportsbook, poker room, junket, hold percentage, game protection]
  buys: [slot machines, casino systems]

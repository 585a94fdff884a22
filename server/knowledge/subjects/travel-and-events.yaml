# Kinds of travel, lodging and event.
- name: hotel revenue
  terms: [revpar, hotel revenue management, online travel agency, channel manager software, direct bookings, opera pms, average daily rate, siteminder, rate parity, hotel distribution, str report, cloudbeds]
- name: luxury stays
  terms: [boutique hotel, luxury hotel, five-star hotel, luxury resort, relais & chateaux, luxury travel, forbes travel guide, butler service, lifestyle hotel, branded residences, private island, luxury hospitality]
- name: adventure travel
  terms: [adventure travel, ecotourism, safari, trekking, eco-lodge, sustainable tourism, expedition cruise, guided tours, wildlife tourism, rafting, small group tours, responsible travel]
- name: destination marketing
  terms: [destination marketing, tourism board, visitors bureau, dmo, inbound tourism, destination management, visitor economy, travel trade, fam trip, place branding, tourism marketing, itb berlin]
- name: business travel
  terms: [corporate travel, business travel, travel management company, gbta, travel policy, navan, travel procurement, incentive travel, global distribution system, corporate housing, group travel, travel and expense]
- name: conferences
  terms: [conference production, cvent, corporate events, call for papers, delegate registration, user conference, hybrid event, company offsite, sales kickoff, conference organizer, speaker programming, pcma]
- name: weddings
  terms: [wedding, bridal, wedding planning, wedding venue, elopement, destination wedding, celebrant, officiant, wedding photography, bridesmaid, wedding catering, wedding planner]
- name: live event production
  terms: [live sound, stage lighting, av production, led wall, stage rigging, tour production, lighting design, festival production, crowd management, projection mapping, audiovisual, show caller]
- name: ticketing
  terms: [ticketing, box office, ticket sales, season ticket, tessitura, spektrix, ticketmaster, premium seating, eventbrite, audience development, seatgeek, ticket pricing]
- name: themed attractions
  terms: [theme park, water park, escape room, iaapa, themed entertainment, roller coaster, family entertainment center, immersive experience, visitor attraction, amusement park, dark ride, trampoline park]
- name: betting
  terms: [sports betting, igaming, sportsbook, online casino, responsible gambling, slot machine, lottery, gaming license, fantasy sports, poker, bookmaker, gambling]

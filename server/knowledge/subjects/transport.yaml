# Kinds of cargo and transport, and the work of moving goods.
- name: cold chain
  terms: [cold chain, reefer, refrigerated transport, temperature-controlled, cold storage, perishables, frozen logistics, good distribution practice, refrigerated truck, pharma logistics, chilled distribution, cold store]
- name: container shipping
  terms: [ocean freight, sea freight, container shipping, fcl, lcl, nvocc, demurrage, ocean carrier, teu, liner shipping, cargowise, shipping container]
- name: air freight
  terms: [air freight, air cargo, airfreight, freighter, air waybill, cargo charter, belly cargo, onboard courier, aog logistics, cargo airline, iata cargo, cargo handling]
- name: bulk shipping
  terms: [dry bulk, tanker, ship chartering, shipbroking, bunkering, bulk carrier, capesize, panamax, baltic exchange, vessel operations, ship management, barge]
- name: heavy cargo
  terms: [project cargo, heavy haul, breakbulk, oversize load, abnormal load, heavy lift, out-of-gauge, flatbed, ro-ro, lowboy, crane hire, spmt]
- name: dangerous goods
  terms: [dangerous goods, hazmat, imdg, hazardous materials, dgsa, iata dgr, chemical logistics, iso tank, tank truck, un 38.3, fuel haulage, hazchem]
- name: road freight
  terms: [truckload, ltl, freight brokerage, dry van, haulage, load board, linehaul, groupage, backhaul freight, pallet network, road freight, full truckload]
- name: fleet compliance
  terms: [fmcsa, dot compliance, tachograph, hours of service, telematics, cdl, hgv, driver retention, geotab, fleet safety, electronic logging, driver shortage]
- name: last-mile delivery
  terms: [last-mile, final mile, same-day delivery, parcel, home delivery, route optimization, cargo bike, delivery service partner, parcel locker, white glove delivery, quick commerce, courier]
- name: order fulfilment
  terms: [3pl, third-party logistics, order fulfillment, fulfilment, fulfillment center, pick and pack, reverse logistics, kitting, returns management, shipbob, ecommerce fulfillment, contract logistics]
- name: warehouse automation
  terms: [warehouse automation, warehouse management system, autostore, goods-to-person, sortation, conveyor, material handling, agv, automated storage, dematic, pallet racking, manhattan wms]
- name: inventory planning
  terms: [demand planning, s&op, inventory optimization, safety stock, replenishment, kinaxis, blue yonder, stockout, integrated business planning, apics, supply planning, merchandise planning]
- name: port operations
  terms: [container terminal, stevedoring, drayage, port operations, terminal operating system, harbor master, dredging, pilotage, quay crane, longshore, transloading, navis n4]
- name: railways
  terms: [rolling stock, railway signaling, rail signalling, etcs signalling, cbtc, rail freight, locomotive, high-speed rail, light rail, permanent way, railcar, intermodal, positive train control]
- name: buses and transit
  terms: [bus rapid transit, paratransit, microtransit, fare collection, transit planning, gtfs, bus network, ridership, school bus, demand-responsive transport, motorcoach, bus operations]
- name: walking and cycling
  terms: [micromobility, bike share, e-scooter, e-bike, active travel, bike lane, vision zero, complete streets, cycling infrastructure, walkability, traffic calming, road safety]
- name: aircraft maintenance
  terms: [aircraft maintenance, part 145, a&p mechanic, engine overhaul, avionics, line maintenance, continuing airworthiness, rotables, aviation mro, landing gear, heavy maintenance check, aircraft parts]
- name: private flying
  terms: [business aviation, private jet, air charter, part 135, fbo, nbaa, gulfstream, general aviation, flight school, helicopter, flight instructor, business jet]
- name: airline operations
  terms: [airline network planning, crew scheduling, ground handling, airport slots, aircraft leasing, codeshare, airside, baggage handling, air traffic control, low-cost carrier, part 121, flight dispatch]
- name: car servicing
  terms: [collision repair, auto body, automotive aftermarket, auto parts, car wash, auto detailing, mot testing, ase certified, fixed operations, tire shop, vehicle diagnostics, windshield repair]
- name: removals
  terms: [household goods moving, moving company, van line, office movers, international moving, piano moving, fine art shipping, art handling, crating, relocation company, house clearance, removals company, removal firm]
- name: freight buying
  terms: [freight procurement, freight audit, transportation management system, carrier negotiation, freight spend, shipping costs, freight rates, parcel audit, freight tender, project44, fourkites, carrier management]
- name: taxis and hire cars
  terms: [ride-hailing, rideshare, taxi, private hire, car rental, car sharing, chauffeur, limousine, minicab, non-emergency medical transportation, car hire, carpooling]
- name: cruises and ferries
  terms: [cruise ship, cruise line, ferry, shore excursion, river cruise, cruise terminal, cruise operator, seatrade, ro-pax, passenger vessel, cruise itinerary, water taxi]
- name: seafaring
  terms: [seafarer, master mariner, stcw, merchant navy, ship crewing, ism code, port state control, classification society, marine survey, marpol, ballast water, merchant marine]
- name: car retailing
  terms: [car dealership, auto dealership, used cars, f&i, dealer principal, vehicle remarketing, dealer management system, certified pre-owned, auto auction, car sales, dealer group, automotive retail]
- name: motorcycles and campers
  terms: [motorcycle, motorbike, powersports, campervan, motorhome, caravan, recreational vehicle, van conversion, snowmobile, overlanding, classic car, car restoration]
- name: traffic planning
  terms: [traffic engineering, traffic modeling, vissim, transport assessment, traffic signal, intelligent transportation systems, congestion pricing, traffic impact study, travel demand model, tolling, transport planning, traffic study]

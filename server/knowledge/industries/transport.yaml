# Transport: moving goods and people by road, rail, sea and air.
- id: transport
  name: Transport
  one: a transport business
  field: transport
  names: [transport, transportation, transport sector, transportation and warehousing, transport industry, transport company, transport operator, transportation company, transport firm, transportation programs, transportation industry, travel and transport]
  cues: [transportation, transport, transportes, trasporti]
  hints: [lines, express]
  terms: [fleet, freight, passenger, route planning, telematics, depot, dispatch, fuel card, cargo, timetable, fleet management, fleet maintenance, fleet safety, vehicle tracking, dash cam, route optimization, driver safety, driver training, driver shortage, fuel efficiency, fuel costs, operator license, dot compliance, transport network, transport infrastructure, transport policy, passenger transport, goods transport, multimodal, toll road, tolling, congestion, road safety, intelligent transport, traffic flow, vehicle utilization, on time performance, zero emission fleet, transport hub, vehicle inspection]
  buyers: [fleet-manager, operations, logistics]

- id: logistics
  name: Logistics
  parent: transport
  one: a logistics company
  field: logistics
  near: [shipping, wholesale]
  names: [logistics, logistics company, logistics provider, "3pl", third party logistics, logistics and supply chain, transportation logistics supply chain and storage, freight, freight and package transportation, logistics tech, supply chain tech, logistics firm, freight company, "4pl", supply chain and logistics, supply chain company, logistics operator, freight tech, logistics business]
  cues: [logistics, logistik, logistica, logistique, lojistik, supply chain, "3pl", freight]
  hints: [cargo, express, distribution]
  terms: [pallet, shipment tracking, transport management system, cold chain, reverse logistics, cross dock, carrier rates, proof of delivery, intermodal, shipper, shipments, freight management, freight rates, freight audit, freight spend, load board, load planning, tms, supply chain visibility, track and trace, control tower, inbound logistics, outbound logistics, project logistics, temperature controlled, dangerous goods, white glove, expedited freight, middle mile, transloading, yard management, dock scheduling, managed transportation, carrier network, lane pricing, distribution network, just in time, freight tender, pallet network]
  buyers: [logistics, operations, warehouse-manager, fleet-manager]

- id: freight-forwarding
  name: Freight forwarding
  parent: logistics
  one: a freight forwarder or broker
  field: freight forwarding
  near: [shipping, import-export]
  names: [freight forwarding, freight forwarder, forwarder, customs brokerage, freight brokerage, nvocc, freight transportation arrangement, customs broker, freight broker, customs agent, shipping agent, forwarding company]
  cues: [forwarding, forwarders, customs brokers, customs brokerage, spedition, cargo, air freight, international freight, transitaire, freight forwarding, freight brokerage]
  hints: [shipping, global, worldwide]
  terms: [customs clearance, bill of lading, ocean freight, air freight, incoterms, lcl, fcl, demurrage, air waybill, consolidation, sea freight, air cargo, international shipping, container shipping rates, customs declaration, customs entry, import clearance, export documentation, tariff classification, duty drawback, customs bond, ata carnet, aeo, ctpat, isf filing, groupage, breakbulk, project cargo, out of gauge, door to door, cargo insurance, detention charges, chargeable weight, house bill, commercial invoice, packing list, trade lane, overseas agent, cross border freight, cargowise]

- id: trucking
  name: Trucking
  parent: logistics
  one: a road haulage company
  field: road freight
  near: [couriers]
  names: [trucking, haulage, haulier, trucking company, truck transportation, road freight, motor carrier, road transport, transportation trucking railroad, moving company, removals company, trucking firm, haulage company, haulage firm, trucker, freight carrier, truck fleet, trucking fleet, hauler, mover, road haulage]
  cues: [trucking, haulage, freight lines, truck lines, motor freight, cartage, hauliers, carriers, movers, removals, van lines, moving and storage, roadlines, heavy haul, transportes de carga, autotrasporti, umzuge, demenagements, mudanzas]
  hints: [transport, express, hauling]
  terms: [truckload, ltl, hgv, owner operator, eld, tachograph, reefer, flatbed, hours of service, backhaul, driver retention, full truckload, less than truckload, ftl, dry van, long haul, line haul, regional haul, heavy haul, oversize load, bulk haulage, tanker haulage, tipper, curtainsider, semi truck, tractor trailer, lorry, trucks, cdl, fmcsa, ifta, deadhead, empty miles, dedicated fleet, spot rate, truck drivers, driver pay, car hauling, house removals, household moves, hot shot]
  buyers: [fleet-manager, operations, health-safety]

- id: warehousing
  name: Warehousing
  parent: logistics
  one: a warehousing or fulfilment company
  field: warehousing and fulfilment
  near: [ecommerce]
  names: [warehousing, warehouse, warehousing and storage, fulfillment, fulfilment, fulfillment center, distribution center, cold storage, contract logistics, warehouse operator, fulfillment company, fulfillment provider, fulfillment house, storage and distribution]
  cues: [warehousing, fulfillment, fulfilment, cold storage, distribution center, storage and distribution, coldstore]
  hints: [warehouse, storage]
  terms: [pick and pack, warehouse management system, wms, racking, forklift, pallet storage, order picking, cycle count, kitting, loading dock, order fulfillment, ecommerce fulfillment, pick pack, putaway, slotting, goods in, pallet positions, pallet racking, mezzanine floor, reach truck, pallet jack, automated storage, asrs, goods to person, voice picking, pick rate, pick accuracy, inventory accuracy, stock control, barcode scanning, bonded storage, ambient storage, frozen storage, blast freezing, returns processing, fba prep, container unloading, dock door, micro fulfillment, overflow storage]
  buyers: [warehouse-manager, operations]

- id: couriers
  name: Couriers and post
  parent: logistics
  one: a parcel or postal carrier
  field: parcel delivery
  near: [trucking, ecommerce]
  names: [couriers and post, courier, parcel carrier, last mile, last mile delivery, delivery company, postal services, package freight delivery, parcel delivery, courier company, courier service, delivery service, delivery firm, parcel company, post office, shipping and delivery]
  cues: [courier, parcel, delivery, postal, last mile, messenger service, correos, kurier]
  hints: [express, post, dispatch]
  terms: [same day delivery, parcel locker, delivery route, next day delivery, sortation, cargo bike, shipping label, failed delivery, doorstep, mail, parcel, package delivery, home delivery, express delivery, overnight delivery, local delivery, on demand delivery, final mile, multi drop, delivery driver, delivery van, delivery window, delivery tracking, parcel shop, pudo, drop off point, bike messenger, medical courier, document delivery, postage, franking, letters and parcels, sorting office, postal network, dimensional weight, cash on delivery, two man delivery, stops per hour, delivery density, signed for]

- id: shipping
  name: Shipping
  parent: transport
  one: a shipping company
  field: maritime shipping
  near: [ports, freight-forwarding]
  names: [shipping, maritime, shipping line, maritime transportation, shipowner, ocean carrier, shipping company, ship management, ferry operator, maritime industry, ship owner, ship operator, container line, tanker operator, shipbroker, marine transportation, ferry company, barge operator, marine services]
  cues: [shipping, maritime, tankers, ship management, shipmanagement, container line, bulk carriers, ferries, reederei, naviera, steamship, chartering, shipbrokers, towage]
  hints: [marine, lines, navigation, bulk]
  terms: [container ship, vessel, tanker, dry bulk, charter party, bunker fuel, seafarer, teu, ballast water, voyage, crewing, bulk carrier, container shipping, liner service, feeder service, short sea, ro ro, ferry, barge, towage, lng carrier, offshore vessel, time charter, chartering, laytime, bunkering, marine fuel, ship agency, ship chandler, ship finance, crew change, flag state, port state control, solas, marpol, p and i, ais data, weather routing, deadweight, merchant navy, inland waterway]
  buyers: [fleet-manager, procurement, operations, ship-manager]

- id: ports
  name: Ports
  parent: transport
  one: a port or terminal operator
  field: port operations
  near: [shipping, logistics]
  names: [ports, port authority, seaport, port operator, container terminal, terminal operator, marina, harbor, harbor authority, marine terminal, port company, stevedoring]
  cues: [port of, port authority, container terminal, stevedoring, harbor authority, port company, ports group, marine terminal, hafen, puerto de, port trust]
  hints: [port, terminals, harbor, marina]
  terms: [berth, quay crane, stevedore, container yard, pilotage, shore power, port call, drayage, dwell time, dredging, port operations, terminal operations, terminal operating system, container handling, cargo handling, ship to shore, gantry crane, straddle carrier, reach stacker, quayside, wharf, jetty, mooring, berthing, bulk terminal, transshipment, container throughput, port congestion, port dues, port security, isps, vessel traffic, harbor master, longshore, dockworkers, inland port, hinterland, breakwater, boat slips, gate automation]
  buyers: [port-manager]

- id: aviation
  name: Aviation
  parent: transport
  one: an aviation business
  field: aviation
  near: [aerospace]
  names: [aviation, airlines and aviation, air transportation, aviation industry, business aviation, private aviation, air charter, ground handling, aviation company, charter operator, jet operator, aircraft lessor, helicopter operator, aviation services, general aviation, aviation and aerospace]
  cues: [aviation, helicopters, air charter, jet center, flight support, ground handling, air traffic]
  hints: [jet, air, aero, flight]
  terms: [private jet, aircraft maintenance, aircraft leasing, air traffic control, jet fuel, hangar, fbo, flight operations, pilot training, airspace, jet charter, jet card, fractional jet, empty leg, aircraft management, aircraft sales, aircraft finance, line maintenance, base maintenance, engine overhaul, part 145, part 135, aog, camo, rotables, flight planning, flight dispatch, flight school, type rating, aviation safety, air navigation, into plane, deicing, ramp services, aerial survey, turboprop, wet lease, air operator certificate, avgas, aviation fuel]

- id: airlines
  name: Airlines
  parent: aviation
  one: an airline
  field: the airline business
  near: [airports, travel]
  names: [airlines, air carrier, low cost carrier, cargo airline, airline industry, flag carrier, regional airline, budget airline, airline group]
  cues: [airlines, airways, air lines, aerolineas, linhas aereas]
  hints: [air, fly]
  terms: [cabin crew, frequent flyer, load factor, route network, codeshare, crew rostering, ancillary revenue, inflight, aircraft turnaround, airfare, flights, scheduled flights, long haul flights, short haul, air travel, airline passengers, business class, economy class, premium cabin, inflight entertainment, airline lounge, air miles, airline alliance, interline, hub and spoke, network planning, fleet planning, yield management, seat miles, passenger service system, ndc, crew scheduling, flight crew, flight delays, irregular operations, overbooking, checked bag, fuel hedging, belly cargo, boarding pass]
  buyers: [procurement, operations]

- id: airports
  name: Airports
  parent: aviation
  one: an airport operator
  field: running airports
  near: [airlines]
  names: [airports, airport operator, airport authority, airport group, regional airport, airfield, aerodrome]
  cues: [airport, flughafen, aeroport, aeropuerto, aeroporto, airfield, airport authority]
  terms: [runway, baggage handling, airside, passenger terminal, security screening, duty free, apron, boarding gate, landing slot, ground support equipment, taxiway, landside, terminal building, terminal expansion, jet bridge, check in desk, bag drop, baggage carousel, passenger flow, passenger screening, e gates, biometric boarding, tsa, airport security, airport parking, airport retail, airport lounge, airport concessions, airport operations, airfield lighting, control tower operations, aircraft stand, landing fees, aeronautical revenue, air service development, route development, aircraft noise, bird strike, cargo terminal, vertiport]
  buyers: [operations, procurement, facilities, airport-manager]

- id: rail
  name: Rail
  parent: transport
  one: a rail company
  field: the railways
  near: [public-transit]
  names: [rail, railway, railroad, rail transportation, train operator, rail industry, rail freight, railroad equipment manufacturing, train company, rail operator, rail company, freight railroad, rail infrastructure, short line, transportation trucking railroad]
  cues: [rail, railway, railroad, trains, bahn, ferrocarril, ferrovie, locomotive, railcar]
  terms: [rolling stock, signalling, locomotive, track maintenance, high speed rail, freight wagon, level crossing, overhead line, train station, permanent way, trains, railcar, passenger rail, commuter rail, intercity, rail network, rail track, trackwork, track inspection, sleepers, track ballast, switches and crossings, catenary, rail electrification, interlocking, etcs, ertms, positive train control, cbtc, bogie, wheelset, multiple unit, rail yard, shunting, rail siding, rail safety, track access, rail ticketing, unit train, train crew]
  buyers: [engineer, procurement, maintenance]

- id: public-transit
  name: Public transport
  parent: transport
  one: a public transport operator
  field: public transport
  near: [rail, mobility]
  names: [public transport, public transit, transit agency, mass transit, urban transit services, bus operator, bus company, ground passenger transportation, transit authority, coach operator, school bus operator, transit operator, transit system, interurban and rural bus services, school and employee bus services, shuttles and special needs transportation services, public transportation, metro operator, coach company, transport authority]
  cues: [transit, transit authority, bus, transport for, transportation authority, coach lines, verkehrsbetriebe, tramways, motorcoach, rapid transit]
  hints: [metro, coaches]
  terms: [bus route, fare collection, ridership, light rail, tram, paratransit, electric bus, smart ticketing, park and ride, passenger information, bus service, bus network, bus fleet, bus stop, bus depot, bus lane, bus rapid transit, subway, streetcar, metro line, school bus, charter bus, coach hire, microtransit, demand responsive, fixed route, headway, gtfs, farebox, fare evasion, transit pass, travel card, open loop, journey planner, real time arrivals, commuters, transit planning, concessionary travel, first last mile, student transportation]
  buyers: [fleet-manager, operations, procurement, transit-manager]

- id: mobility
  name: Mobility services
  parent: transport
  one: "a ride, rental or parking business"
  field: mobility services
  near: [public-transit, automotive]
  names: [mobility services, mobility, ride hailing, rideshare, ride sharing, micromobility, car rental, car sharing, car hire, taxi and limousine services, taxi company, vehicle leasing, parking operator, mobility company, taxi firm, car rental company, shared mobility, chauffeur service, car leasing company, urban mobility]
  cues: [taxi, cabs, limousine, limo, car rental, rent a car, car hire, chauffeurs, parking, carshare, vehicle leasing, van hire]
  hints: [mobility, ride, scooter]
  terms: [e scooter, bike share, robotaxi, carpool, fleet leasing, airport transfer, car subscription, parking app, driver app, shuttle, taxi, minicab, private hire vehicle, chauffeur, limousine, black car, ride booking, ride pooling, vanpool, car club, rental car, van rental, campervan hire, scooter sharing, moped sharing, dockless, bike rental, mobility as service, contract hire, salary sacrifice car, novated lease, parking garage, car park, parking management, valet parking, smart parking, curb management, surge pricing, taxi dispatch, corporate mobility]
  buyers: [fleet-manager, operations]

- id: auto-repair
  name: Auto repair
  parent: transport
  one: a vehicle repair or service business
  field: vehicle repair
  near: [car-dealers]
  names: [auto repair, auto shop, car repair, vehicle repair and maintenance, body shop, repair garage, collision repair, automotive aftermarket, car wash, tire shop, mechanic shop, garage, auto body shop, repair shop, car workshop, tire dealer, vehicle repair, towing company]
  cues: [auto repair, auto body, collision, auto service, auto care, tire, car wash, autocare, auto glass, towing, smash repairs, panel beaters, mot center, car care, truck repair, kfz, auto center, detailing, autowerkstatt, carrosserie, autofficina, taller mecanico]
  hints: [garage, auto, automotive, motors, transmission]
  terms: [oil change, brake repair, wheel alignment, mot test, bodywork, engine diagnostics, windshield, tire fitting, roadside assistance, dent repair, car servicing, car maintenance, brake pads, clutch, timing belt, transmission repair, engine repair, exhaust repair, tire rotation, wheel balancing, smog check, emissions test, tune up, auto electrical, adas calibration, panel beating, respray, paintless dent, accident repair, auto glass, car detailing, valeting, ceramic coating, window tint, towing, breakdown recovery, service bay, repair order, mobile mechanic, truck repair]

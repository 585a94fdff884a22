# Transport: moving goods and people by road, rail, sea and air.
- id: transport
  name: Transport
  one: a transport business
  field: transport
  names: [transport, transportation, transport sector, transportation and warehousing, transport industry, transport company]
  cues: [transportation, transport, transportes, trasporti]
  hints: [lines, express]
  terms: [fleet, freight, passenger, route planning, telematics, depot, dispatch, fuel card, cargo, timetable]
  buyers: [fleet-manager, operations, logistics]

- id: logistics
  name: Logistics
  parent: transport
  one: a logistics company
  field: logistics
  near: [shipping, wholesale]
  names: [logistics, logistics company, logistics provider, "3pl", third party logistics, logistics and supply chain, transportation logistics supply chain and storage, freight, freight and package transportation, logistics tech, supply chain tech]
  cues: [logistics, logistik, logistica, logistique, lojistik, supply chain, "3pl", freight]
  hints: [cargo, express, distribution]
  terms: [freight, pallet, shipment tracking, transport management system, cold chain, reverse logistics, cross dock, carrier rates, proof of delivery, intermodal]
  buyers: [logistics, operations, warehouse-manager, fleet-manager]

- id: freight-forwarding
  name: Freight forwarding
  parent: logistics
  one: a freight forwarder or broker
  field: freight forwarding
  near: [shipping, import-export]
  names: [freight forwarding, freight forwarder, forwarder, customs brokerage, freight brokerage, nvocc, freight transportation arrangement]
  cues: [forwarding, forwarders, customs brokers, customs brokerage, spedition, cargo, air freight, international freight, transitaire, freight forwarding, freight brokerage]
  hints: [shipping, global, worldwide]
  terms: [customs clearance, bill of lading, ocean freight, air freight, incoterms, lcl, fcl, demurrage, air waybill, consolidation]

- id: trucking
  name: Trucking
  parent: logistics
  one: a road haulage company
  field: road freight
  near: [couriers]
  names: [trucking, haulage, haulier, trucking company, truck transportation, road freight, motor carrier, road transport, transportation trucking railroad, moving company, removals company]
  cues: [trucking, haulage, freight lines, truck lines, motor freight, cartage, hauliers, carriers, movers, removals, van lines, moving and storage, roadlines, heavy haul]
  hints: [transport, express, hauling]
  terms: [truckload, ltl, hgv, owner operator, eld, tachograph, reefer, flatbed, hours of service, backhaul, driver retention]
  buyers: [fleet-manager, operations, health-safety]

- id: warehousing
  name: Warehousing
  parent: logistics
  one: a warehousing or fulfilment company
  field: warehousing and fulfilment
  near: [ecommerce]
  names: [warehousing, warehouse, warehousing and storage, fulfillment, fulfilment, fulfillment center, distribution center, cold storage, contract logistics]
  cues: [warehousing, fulfillment, fulfilment, cold storage, distribution center, storage and distribution, coldstore]
  hints: [warehouse, storage]
  terms: [pick and pack, warehouse management system, wms, racking, forklift, pallet storage, order picking, cycle count, kitting, loading dock]
  buyers: [warehouse-manager, operations]

- id: couriers
  name: Couriers and post
  parent: logistics
  one: a parcel or postal carrier
  field: parcel delivery
  near: [trucking, ecommerce]
  names: [couriers and post, courier, parcel carrier, last mile, last mile delivery, delivery company, postal services, package freight delivery, parcel delivery]
  cues: [courier, parcel, delivery, postal, last mile, messenger service, correos, kurier]
  hints: [express, post, dispatch]
  terms: [same day delivery, parcel locker, delivery route, next day delivery, sortation, cargo bike, shipping label, failed delivery, doorstep, mail]

- id: shipping
  name: Shipping
  parent: transport
  one: a shipping company
  field: maritime shipping
  near: [ports, freight-forwarding]
  names: [shipping, maritime, shipping line, maritime transportation, shipowner, ocean carrier, shipping company, ship management, ferry operator, maritime industry]
  cues: [shipping, maritime, tankers, ship management, shipmanagement, container line, bulk carriers, ferries, reederei, naviera, steamship, chartering, shipbrokers, towage]
  hints: [marine, lines, navigation, bulk]
  terms: [container ship, vessel, tanker, dry bulk, charter party, bunker fuel, seafarer, teu, ballast water, voyage, crewing]
  buyers: [fleet-manager, procurement, operations]

- id: ports
  name: Ports
  parent: transport
  one: a port or terminal operator
  field: port operations
  near: [shipping]
  names: [ports, port authority, seaport, port operator, container terminal, terminal operator, marina]
  cues: [port of, port authority, container terminal, stevedoring, harbor authority, port company, ports group, marine terminal, hafen, puerto de, port trust]
  hints: [port, terminals, harbor, marina]
  terms: [berth, quay crane, stevedore, container yard, pilotage, shore power, port call, drayage, dwell time, dredging]

- id: aviation
  name: Aviation
  parent: transport
  one: an aviation business
  field: aviation
  near: [aerospace]
  names: [aviation, airlines and aviation, air transportation, aviation industry, business aviation, private aviation, air charter, ground handling]
  cues: [aviation, helicopters, air charter, jet center, flight support, ground handling, air traffic]
  hints: [jet, air, aero, flight]
  terms: [private jet, aircraft maintenance, aircraft leasing, air traffic control, jet fuel, hangar, fbo, flight operations, pilot training, airspace]

- id: airlines
  name: Airlines
  parent: aviation
  one: an airline
  field: the airline business
  near: [airports, travel]
  names: [airlines, air carrier, low cost carrier, cargo airline, airline industry]
  cues: [airlines, airways, air lines, aerolineas, linhas aereas]
  hints: [air, fly]
  terms: [cabin crew, frequent flyer, load factor, route network, codeshare, crew rostering, ancillary revenue, inflight, aircraft turnaround, airfare]
  buyers: [procurement, operations]

- id: airports
  name: Airports
  parent: aviation
  one: an airport operator
  field: running airports
  near: [airlines]
  names: [airports, airport operator, airport authority]
  cues: [airport, flughafen, aeroport, aeropuerto, aeroporto, airfield, airport authority]
  terms: [runway, baggage handling, airside, passenger terminal, security screening, duty free, apron, boarding gate, landing slot, ground support equipment]
  buyers: [operations, procurement, facilities]

- id: rail
  name: Rail
  parent: transport
  one: a rail company
  field: the railways
  near: [public-transit]
  names: [rail, railway, railroad, rail transportation, train operator, rail industry, rail freight, railroad equipment manufacturing]
  cues: [rail, railway, railroad, trains, bahn, ferrocarril, ferrovie, locomotive, railcar]
  terms: [rolling stock, signalling, locomotive, track maintenance, high speed rail, freight wagon, level crossing, overhead line, train station, permanent way]
  buyers: [engineer, procurement, maintenance]

- id: public-transit
  name: Public transport
  parent: transport
  one: a public transport operator
  field: public transport
  near: [rail, mobility]
  names: [public transport, public transit, transit agency, mass transit, urban transit services, bus operator, bus company, ground passenger transportation, transit authority, coach operator, school bus operator]
  cues: [transit, transit authority, bus, transport for, transportation authority, coach lines, verkehrsbetriebe, tramways, motorcoach, rapid transit]
  hints: [metro, coaches]
  terms: [bus route, fare collection, ridership, light rail, tram, paratransit, electric bus, smart ticketing, park and ride, passenger information]
  buyers: [fleet-manager, operations, procurement]

- id: mobility
  name: Mobility services
  parent: transport
  one: "a ride, rental or parking business"
  field: mobility services
  near: [public-transit, automotive]
  names: [mobility services, mobility, ride hailing, rideshare, ride sharing, micromobility, car rental, car sharing, car hire, taxi and limousine services, taxi company, vehicle leasing, parking operator]
  cues: [taxi, cabs, limousine, limo, car rental, rent a car, car hire, chauffeurs, parking, carshare, vehicle leasing, van hire]
  hints: [mobility, ride, scooter]
  terms: [e scooter, bike share, robotaxi, carpool, fleet leasing, airport transfer, car subscription, parking app, driver app, shuttle]
  buyers: [fleet-manager, operations]

- id: auto-repair
  name: Auto repair
  parent: transport
  one: a vehicle repair or service business
  field: vehicle repair
  near: [car-dealers]
  names: [auto repair, auto shop, car repair, vehicle repair and maintenance, body shop, repair garage, collision repair, automotive aftermarket, car wash, tire shop, mechanic shop]
  cues: [auto repair, auto body, collision, auto service, auto care, tire, car wash, autocare, auto glass, towing, smash repairs, panel beaters, mot center, car care, truck repair, kfz, auto center, detailing]
  hints: [garage, auto, automotive, motors, transmission]
  terms: [oil change, brake repair, wheel alignment, mot test, bodywork, engine diagnostics, windshield, tire fitting, roadside assistance, dent repair]

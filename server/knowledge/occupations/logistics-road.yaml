# Moving and storing goods, and road transport.
- id: logistics
  name: Logistics manager
  plural: logistics managers
  near: [supply-chain, warehouse-manager, freight-forwarder]
  titles: [logistics manager, logistician, logistics coordinator, logistics officer, transportation manager, shipping manager, shipping coordinator, distribution manager, logistiker, logistikleiter, shipping lead, shipping supervisor]
  heads: [chief logistics officer]
  areas: [logistics, transportation, freight, last mile, inbound logistics, outbound logistics, reverse logistics, linehaul, cold chain, logistik, logística, logistique, logistiek, shipping and receiving]
  at:
    - { industries: [logistics], titles: [hub manager, service center manager] }
  industries: [logistics]
  duty: get goods delivered on time and at cost
  leads: own freight budgets and choose carriers
  terms: [carrier management, freight rate, 3pl, route planning, on time delivery, ltl, ftl, freight tender, freight spend, otif, intermodal, drayage, freight audit, tms, parcel shipping, distribution network, shipping cost, reefer, lane rate]
  buys: [freight services, transport management system, 3pl services, shipment tracking, parcel delivery]

- id: warehouse-manager
  name: Warehouse manager
  plural: warehouse managers
  near: [logistics, supply-chain]
  titles: [warehouse manager, warehouse supervisor, distribution centre manager, fulfilment centre manager, fulfillment center manager, dc manager, depot manager, stock controller, godown manager, lagerleiter, magazijnchef, warehouse lead]
  areas: [warehouse, warehousing, warehouse operations, fulfilment, fulfillment, distribution centre, inventory control, almacén, entrepôt, magazzino, armazém]
  at:
    - { industries: [warehousing], titles: [general manager, site manager, area manager, shift manager, site leader] }
    - { industries: [warehousing, logistics, ecommerce], areas: [inbound, outbound, receiving, sortation] }
  industries: [warehousing]
  duty: run the storing, picking and dispatch of stock
  leads: run warehouses and choose their equipment
  terms: [pick and pack, wms, cycle count, racking, goods in, cross dock, slotting, putaway, pick rate, inventory accuracy, dock to stock, kitting, returns processing, order fulfilment, asrs, pallet storage, dock scheduling, cold storage, stocktake]
  buys: [warehouse management system, forklifts, racking, warehouse robots, barcode scanners, packaging]

- id: warehouse-worker
  name: Warehouse worker
  plural: warehouse workers
  near: [warehouse-manager]
  titles: [warehouse worker, warehouse operative, warehouse associate, warehouse assistant, order picker, packer, forklift driver, forklift operator, material handler, storeman, storekeeper, shipping clerk, receiving clerk, package handler, lagerist, cariste, magasinier, mozo de almacén, magazziniere, magazijnmedewerker, staplerfahrer]
  duty: pick, pack and load goods
  terms: [order picking, forklift, pallet, loading dock, reach truck, rf scanner, pallet jack, counterbalance, shrink wrap, unloading, voice picking, putaway, packing orders, goods in, container unloading, flt licence, parcel sorting, stock rotation]

- id: fleet-manager
  name: Fleet manager
  plural: fleet managers
  near: [logistics, mechanic]
  titles: [fleet manager, transport manager, fleet engineer, fleet supervisor, fleet administrator, fleet owner, fleet operator, haulier, fuhrparkleiter, jefe de flota, gestor de flota, gestionnaire de flotte, wagenparkbeheerder, gestor de frota, jefe de tráfico]
  areas: [fleet, fleet operations, fleet management, fleet maintenance, transport operations]
  at:
    - { industries: [trucking], titles: [owner, terminal manager, depot manager, general manager] }
    - { industries: [schools], areas: [transportation] }
  duty: keep vehicles and drivers legal and on the road
  leads: own the fleet budget and choose its vehicles
  terms: [telematics, tachograph, driver hours, dot compliance, operator licence, fleet electrification, eld, ifta, fmcsa, fors, transport cpc, vehicle replacement, fuel economy, driver safety, samsara, geotab, company car, grey fleet, vehicle downtime]
  buys: [telematics, vehicles, fuel cards, tyres, dash cams, fleet software, ev charging, vehicle leasing]

- id: freight-forwarder
  name: Freight forwarder
  plural: freight forwarders
  near: [logistics, customs-broker]
  titles: [freight forwarder, forwarder, forwarding agent, freight broker, freight agent, shipping agent, import coordinator, export coordinator, cargo agent, spediteur, transitaire, transitario, expediteur, spedizioniere, speditionskaufmann, speditionskauffrau]
  areas: [freight forwarding, air freight, ocean freight, sea freight, air cargo, carrier sales, freight brokerage]
  at:
    - { industries: [freight-forwarding], titles: [import, export, operator, branch manager, broker, agent] }
  industries: [logistics, freight-forwarding]
  duty: book cargo space and handle shipping papers
  terms: [bill of lading, incoterms, container shipping, fcl, lcl, air waybill, nvocc, cargowise, groupage, project cargo, dangerous goods, breakbulk, export documentation, demurrage, transshipment, ship overseas, international shipping, container booking, fiata]
  buys: [forwarding software, cargo insurance, container haulage]

- id: customs-broker
  name: Customs broker
  plural: customs brokers
  near: [freight-forwarder, compliance, trade-compliance]
  titles: [customs broker, customs agent, clearing agent, customs house agent, customs declarant, customs specialist, customs manager, customs coordinator, clearing and forwarding agent, agente de aduanas, agente aduanal, déclarant en douane, despachante aduaneiro, zolldeklarant]
  areas: [customs clearance, customs brokerage]
  duty: clear goods through customs
  terms: [hs code, tariff, import duty, customs declaration, rules of origin, hts classification, duty drawback, isf filing, anti dumping, commodity code, eori, bonded warehouse, section 301, certificate of origin, customs valuation, inward processing, customs entry, ata carnet]
  buys: [customs software]

- id: dispatcher
  name: Dispatcher
  plural: dispatchers
  near: [fleet-manager, logistics]
  titles: [dispatcher, truck dispatcher, load planner, route planner, transport coordinator, transport scheduler, driver manager, traffic clerk, disponent, disponentin]
  areas: [dispatch]
  at:
    - { industries: [trucking, couriers], titles: [transport planner, planner] }
  duty: assign loads and routes to drivers
  terms: [load board, route optimisation, driver scheduling, proof of delivery, backhaul, load planning, check call, rate confirmation, deadhead, driver dispatch, delivery slot, run sheet, detention time, booking loads, route scheduling, mcleod, traffic office, eta update]
  buys: [dispatch software, route optimisation]

- id: driver
  name: Driver
  plural: drivers
  near: [fleet-manager]
  titles: [driver, delivery driver, van driver, courier, delivery rider, taxi driver, cab driver, chauffeur, rideshare driver, bus driver, coach driver, bus operator, mail carrier, letter carrier, postman, postal worker, fahrer, busfahrer, taxista, autista, motorista, repartidor, livreur]
  duty: drive passengers or deliveries
  terms: [multi drop, private hire, delivery round, passenger transport, defensive driving, airport transfer, parcel delivery, pcv licence, school bus, minibus, rideshare, food delivery, clean licence, delivery route, pco licence, limousine, shuttle service, same day courier]

- id: truck-driver
  name: Truck driver
  plural: truck drivers
  is: driver
  near: [fleet-manager]
  titles: [truck driver, trucker, lorry driver, hgv driver, lgv driver, cdl driver, class 1 driver, tanker driver, long haul driver, otr driver, truckie, lkw fahrer, berufskraftfahrer, kraftfahrer, camionero, chauffeur routier, chauffeur pl, camionista, vrachtwagenchauffeur, caminhoneiro]
  at:
    - { industries: [trucking], titles: [driver, owner operator] }
  duty: haul freight by road
  terms: [cdl, hgv, long haul, hours of service, flatbed, reefer, tractor trailer, dry van, hazmat endorsement, tramping, driver cpc, artic, load securement, pre trip inspection, 18 wheeler, heavy haul, hiab, curtainsider, otr trucking]

- id: driving-instructor
  name: Driving instructor
  plural: driving instructors
  near: [driver]
  titles: [driving instructor, driver trainer, driving examiner, motorcycle instructor, cdl instructor, fahrlehrer, moniteur auto école, rijinstructeur]
  duty: teach people to drive safely
  terms: [driving lesson, driving test, learner driver, hazard perception, road test, learn to drive, theory test, behind the wheel, drivers ed, pass plus, parallel parking, dual control, intensive driving course, provisional licence, learner permit, driving school, nervous driver, highway code]

- id: mechanic
  name: Mechanic
  plural: mechanics
  near: [maintenance-technician, fleet-manager]
  titles: [mechanic, auto mechanic, car mechanic, motor mechanic, automotive technician, auto technician, vehicle technician, diesel mechanic, diesel technician, hgv technician, heavy duty mechanic, mot tester, panel beater, auto body technician, auto electrician, tyre fitter, bike mechanic, garage owner, kfz mechatroniker, kfz meister, mécanicien, mecánico, meccanico, automonteur]
  at:
    - { industries: [auto-repair, car-dealers], titles: [technician, master technician, service technician, service manager, service advisor, workshop manager, aftersales] }
    - { industries: [auto-repair], titles: [owner, shop foreman] }
  industries: [auto-repair]
  duty: service and repair vehicles
  leads: run workshops and choose parts suppliers
  terms: [car repair, vehicle diagnostics, brakes, engine repair, bodywork, ase certified, oil change, wheel alignment, clutch, timing belt, transmission repair, obd, car servicing, collision repair, check engine, engine rebuild, head gasket, mot test]
  buys: [auto parts, diagnostic tools, garage software, tyres]

- id: mover
  name: Removals specialist
  plural: removals specialists
  near: [driver, logistics]
  titles: [removals specialist, removalist, removals manager, furniture mover, house mover, moving company owner, move coordinator, déménageur]
  areas: [removals]
  duty: pack and move homes and offices
  terms: [house move, office move, packing service, piano moving, man and van, moving truck, house clearance, household goods, junk removal, furniture disassembly, long distance move, moving house, moving boxes, crate hire, pre move survey, van line, white glove delivery, international removals]
  buys: [packing materials, vans]

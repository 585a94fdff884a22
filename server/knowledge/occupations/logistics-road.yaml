# Moving and storing goods, and road transport.
- id: logistics
  name: Logistics manager
  plural: logistics managers
  near: [supply-chain, warehouse-manager, freight-forwarder]
  titles: [logistics manager, logistician, logistics coordinator, logistics officer, transportation manager, shipping manager, shipping coordinator, distribution manager, logistiker]
  heads: [chief logistics officer]
  areas: [logistics, transportation, freight, last mile, inbound logistics, outbound logistics, reverse logistics, linehaul, cold chain]
  duty: get goods delivered on time and at cost
  leads: own freight budgets and choose carriers
  terms: [carrier management, freight rate, 3pl, route planning, on time delivery, ltl]
  buys: [freight services, transport management system, 3pl services, shipment tracking, parcel delivery]

- id: warehouse-manager
  name: Warehouse manager
  plural: warehouse managers
  near: [logistics, supply-chain]
  titles: [warehouse manager, warehouse supervisor, distribution centre manager, fulfilment centre manager, fulfillment center manager, dc manager, depot manager, stock controller, godown manager, lagerleiter]
  areas: [warehouse, warehousing, warehouse operations, fulfilment, fulfillment, distribution centre, inventory control]
  at:
    - { industries: [warehousing], titles: [general manager, site manager, area manager, shift manager, site leader] }
  duty: run the storing, picking and dispatch of stock
  leads: run warehouses and choose their equipment
  terms: [pick and pack, wms, cycle count, racking, goods in, cross dock]
  buys: [warehouse management system, forklifts, racking, warehouse robots, barcode scanners, packaging]

- id: warehouse-worker
  name: Warehouse worker
  plural: warehouse workers
  near: [warehouse-manager]
  titles: [warehouse worker, warehouse operative, warehouse associate, warehouse assistant, order picker, packer, forklift driver, forklift operator, material handler, storeman, storekeeper, shipping clerk, receiving clerk, package handler]
  duty: pick, pack and load goods
  terms: [order picking, forklift, pallet, loading dock, reach truck]

- id: fleet-manager
  name: Fleet manager
  plural: fleet managers
  near: [logistics, mechanic]
  titles: [fleet manager, transport manager, fleet engineer, fleet supervisor, fleet administrator, fleet owner, fleet operator, haulier, fuhrparkleiter]
  areas: [fleet, fleet operations, fleet management, fleet maintenance, transport operations]
  at:
    - { industries: [trucking], titles: [owner, terminal manager, depot manager, general manager] }
  duty: keep vehicles and drivers legal and on the road
  leads: own the fleet budget and choose its vehicles
  terms: [telematics, tachograph, driver hours, dot compliance, operator licence, fleet electrification]
  buys: [telematics, vehicles, fuel cards, tyres, dash cams, fleet software, ev charging, vehicle leasing]

- id: freight-forwarder
  name: Freight forwarder
  plural: freight forwarders
  near: [logistics, customs-broker]
  titles: [freight forwarder, forwarder, forwarding agent, freight broker, freight agent, shipping agent, import coordinator, export coordinator, cargo agent, spediteur]
  areas: [freight forwarding, air freight, ocean freight, sea freight, air cargo, carrier sales, freight brokerage]
  at:
    - { industries: [freight-forwarding], titles: [import, export, operator, branch manager, broker, agent] }
  industries: [logistics]
  duty: book cargo space and handle shipping papers
  terms: [bill of lading, incoterms, container shipping, fcl, lcl, air waybill]

- id: customs-broker
  name: Customs broker
  plural: customs brokers
  near: [freight-forwarder, compliance]
  titles: [customs broker, customs agent, clearing agent, customs house agent, customs declarant, customs specialist, customs manager, customs coordinator, clearing and forwarding agent]
  areas: [customs clearance, customs brokerage]
  duty: clear goods through customs
  terms: [hs code, tariff, import duty, customs declaration, rules of origin]

- id: dispatcher
  name: Dispatcher
  plural: dispatchers
  near: [fleet-manager, logistics]
  titles: [dispatcher, truck dispatcher, load planner, route planner, transport coordinator, transport scheduler, driver manager, traffic clerk]
  areas: [dispatch]
  at:
    - { industries: [trucking, couriers], titles: [transport planner, planner] }
  duty: assign loads and routes to drivers
  terms: [load board, route optimisation, driver scheduling, proof of delivery, backhaul]

- id: driver
  name: Driver
  plural: drivers
  near: [fleet-manager]
  titles: [driver, delivery driver, van driver, courier, delivery rider, taxi driver, cab driver, chauffeur, rideshare driver, bus driver, coach driver, bus operator, mail carrier, letter carrier, postman, postal worker]
  duty: drive passengers or deliveries
  terms: [multi drop, private hire, delivery round, passenger transport, defensive driving]

- id: truck-driver
  name: Truck driver
  plural: truck drivers
  is: driver
  near: [fleet-manager]
  titles: [truck driver, trucker, lorry driver, hgv driver, lgv driver, cdl driver, class 1 driver, tanker driver, long haul driver, otr driver, truckie]
  at:
    - { industries: [trucking], titles: [driver, owner operator] }
  duty: haul freight by road
  terms: [cdl, hgv, long haul, hours of service, flatbed, reefer]

- id: driving-instructor
  name: Driving instructor
  plural: driving instructors
  near: [driver]
  titles: [driving instructor, driver trainer, driving examiner, motorcycle instructor, cdl instructor]
  duty: teach people to drive safely
  terms: [driving lesson, driving test, learner driver, hazard perception, road test]

- id: mechanic
  name: Mechanic
  plural: mechanics
  near: [maintenance-technician, fleet-manager]
  titles: [mechanic, auto mechanic, car mechanic, motor mechanic, automotive technician, auto technician, vehicle technician, diesel mechanic, diesel technician, hgv technician, heavy duty mechanic, mot tester, panel beater, auto body technician, auto electrician, tyre fitter, bike mechanic, garage owner]
  at:
    - { industries: [auto-repair, car-dealers], titles: [technician, master technician, service technician, service manager, service advisor, workshop manager, aftersales] }
    - { industries: [auto-repair], titles: [owner, shop foreman] }
  duty: service and repair vehicles
  leads: run workshops and choose parts suppliers
  terms: [car repair, vehicle diagnostics, brakes, engine repair, bodywork]
  buys: [auto parts, diagnostic tools, garage software, tyres]

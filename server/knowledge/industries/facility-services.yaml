# Facility services: keeping buildings clean, safe and equipped.
- id: facility-services
  name: Facility services
  one: a facility services company
  field: facility services
  near: [property-management]
  names: [facility services, facilities management company, fm provider, building services contractor, facilities support services, facilities management, facilities company, building maintenance company, repair and maintenance, commercial and industrial machinery maintenance, electronic and precision equipment maintenance]
  cues: [facility services, facilities management, facility solutions, building maintenance, gebaudeservice]
  hints: [facilities, maintenance, fm, support services]
  terms: [planned maintenance, soft services, hard services, work order, building upkeep, reactive maintenance, cafm, washroom services, site services, helpdesk callout, integrated facilities, total facilities management, building maintenance, preventive maintenance, property maintenance, building operations, mechanical and electrical, statutory compliance, legionella, lift maintenance, elevator maintenance, fire extinguisher, building management system, cmms, handyman, porterage, reception services, workplace services, mobile engineers, fabric maintenance, minor works, parking lot maintenance, multi site maintenance, facility maintenance, hygiene services, asset register, caretaking, office moves, equipment repair, appliance repair]
  buyers: [operations, procurement]

- id: cleaning
  name: Cleaning
  parent: facility-services
  one: a cleaning company
  field: the cleaning trade
  near: [laundry]
  names: [cleaning, janitorial, janitorial services, commercial cleaning, cleaning company, cleaning services, contract cleaning, maid service, cleaning contractor, cleaning business, janitorial company, cleaning firm, household services]
  cues: [cleaning, janitorial, maids, window cleaning, pressure washing, gebaudereinigung, limpieza, nettoyage, schoonmaak, carpet care]
  hints: [clean, cleaners, sparkle, hygiene]
  terms: [office cleaning, deep clean, floor care, disinfection, carpet cleaning, end of tenancy, custodial, floor scrubber, cleaning chemicals, day porter, house cleaning, domestic cleaning, residential cleaning, window cleaning, pressure washing, power washing, upholstery cleaning, oven cleaning, gutter cleaning, move out cleaning, post construction cleaning, builders clean, kitchen exhaust cleaning, strip and wax, floor polishing, steam cleaning, sanitizing, electrostatic spraying, green cleaning, nightly cleaning, restroom cleaning, washroom supplies, biohazard cleanup, graffiti removal, turnover cleaning, cleaning crew, cleaning contract, janitor, terminal cleaning, facade cleaning]
  buyers: [cleaning-manager]

- id: laundry
  name: Laundry
  parent: facility-services
  one: a laundry or linen service
  field: laundry and linen services
  near: [cleaning]
  names: [laundry, commercial laundry, dry cleaner, laundry and drycleaning services, linen service, laundromat, uniform rental, laundry service, industrial laundry, linen supplier, launderette, textile rental, dry cleaning]
  cues: [laundry, dry cleaners, dry cleaning, laundromat, launderette, linen service, linen supply, uniform services, lavanderia, wascherei, blanchisserie, textile services]
  hints: [linen, cleaners, wash]
  terms: [linen hire, wash and fold, tunnel washer, workwear rental, pressing, hotel linen, stain removal, ironing, garment care, par stock, linen rental, linen management, healthcare linen, table linen, bed linen, towel service, uniform service, mat rental, flatwork ironer, washer extractor, commercial dryer, coin laundry, wet cleaning, shirt service, laundry pickup, laundry delivery, on premise laundry, laundry chemicals, linen loss, linen tracking, hygienically clean, cleanroom garments, laundering, service wash, gown preservation, laundry cart, soiled linen, chef whites, ozone laundry]

- id: security-services
  name: Security services
  parent: facility-services
  one: a security services company
  field: physical security
  near: [police]
  names: [security services, security company, security and investigations, security guards and patrol services, security systems services, private security, guarding company, alarm company, physical security, security firm, guard company, security contractor, investigation agency, security installer]
  cues: [security services, protective services, guarding, alarm, security systems, investigations, fire and security, seguridad, sicherheitsdienst, security guard, cctv, patrol]
  hints: [security, protection, guard]
  terms: [manned guarding, cctv, access control, alarm monitoring, close protection, mobile patrol, cash in transit, video surveillance, keyholding, door supervision, security guard, security officers, armed guard, event security, retail security, executive protection, bodyguard, k9 security, alarm response, burglar alarm, intruder alarm, home security, monitoring center, perimeter security, intercom, turnstile, metal detector, visitor management, guard tour, sia license, crowd control, private investigation, process serving, skip tracing, armored car, loss prevention, fire watch, concierge security, lone worker]

- id: pest-control
  name: Pest control
  parent: facility-services
  one: a pest control company
  field: pest control
  names: [pest control, pest management, exterminator, pest control company, pest company, pest control business]
  cues: [pest, pest control, exterminating, exterminators, termite, fumigation, mosquito]
  hints: [bug]
  terms: [rodent, termite, bed bug, fumigation, bait station, cockroach, integrated pest management, wasp nest, bird proofing, infestation, rats, mice infestation, ants, fleas, moths, mosquito control, rodent control, bird control, wildlife removal, mole control, fly control, woodworm, termite inspection, termite barrier, pest inspection, pest proofing, pest prevention, rodenticide, insect trap, pheromone trap, fogging, vermin, extermination, stored product insects, crawl space, pigeon control, tick control, hornets, pest treatment, pests]

- id: equipment-rental
  name: Equipment rental
  parent: facility-services
  one: an equipment rental company
  field: equipment hire
  near: [machinery, construction]
  names: [equipment rental, plant hire, tool hire, equipment hire, equipment rental services, commercial and industrial equipment rental, crane hire, rental yard, hire company, party rental, consumer goods rental, tool rental, rental house]
  cues: [equipment rental, plant hire, tool hire, crane hire, rent all, tool rental, equipment hire, party rentals, crane service, marquee hire]
  hints: [rentals, hire, crane]
  terms: [scissor lift, generator hire, excavator rental, aerial platform, portable toilet, rental fleet, telehandler, site cabin, temporary power, day rate, boom lift, cherry picker, powered access, mini digger, skid steer, dumper, crane rental, forklift rental, generator rental, compressor rental, pump hire, light tower, scaffold hire, temporary fencing, welfare unit, portable building, storage container rental, trench box, operated plant, wet hire, dry hire, tent rental, marquee hire, furniture hire, av rental, camera rental, damage waiver, off hire, rental equipment, heavy equipment rental]
  buyers: [fleet-manager, procurement]

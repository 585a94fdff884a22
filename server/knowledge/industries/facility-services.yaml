# Facility services: keeping buildings clean, safe and equipped.
- id: facility-services
  name: Facility services
  one: a facility services company
  field: facility services
  near: [property-management]
  names: [facility services, facilities management company, fm provider, building services contractor, facilities support services]
  cues: [facility services, facilities management, facility solutions, building maintenance, gebaudeservice]
  hints: [facilities, maintenance, fm, support services]
  terms: [planned maintenance, soft services, hard services, work order, building upkeep, reactive maintenance, cafm, washroom services, site services, helpdesk callout]
  buyers: [operations, procurement]

- id: cleaning
  name: Cleaning
  parent: facility-services
  one: a cleaning company
  field: the cleaning trade
  near: [laundry]
  names: [cleaning, janitorial, janitorial services, commercial cleaning, cleaning company, cleaning services, contract cleaning, maid service]
  cues: [cleaning, janitorial, maids, window cleaning, pressure washing, gebaudereinigung, limpieza, nettoyage, schoonmaak, carpet care]
  hints: [clean, cleaners, sparkle, hygiene]
  terms: [office cleaning, deep clean, floor care, disinfection, carpet cleaning, end of tenancy, custodial, floor scrubber, cleaning chemicals, day porter]

- id: laundry
  name: Laundry
  parent: facility-services
  one: a laundry or linen service
  field: laundry and linen services
  near: [cleaning]
  names: [laundry, commercial laundry, dry cleaner, laundry and drycleaning services, linen service, laundromat, uniform rental]
  cues: [laundry, dry cleaners, dry cleaning, laundromat, launderette, linen service, linen supply, uniform services, lavanderia, wascherei, blanchisserie, textile services]
  hints: [linen, cleaners, wash]
  terms: [linen hire, wash and fold, tunnel washer, workwear rental, pressing, hotel linen, stain removal, ironing, garment care, par stock]

- id: security-services
  name: Security services
  parent: facility-services
  one: a security services company
  field: physical security
  names: [security services, security company, security and investigations, security guards and patrol services, security systems services, private security, guarding company, alarm company, physical security]
  cues: [security services, protective services, guarding, alarm, security systems, investigations, fire and security, seguridad, sicherheitsdienst, security guard, cctv, patrol]
  hints: [security, protection, guard]
  terms: [manned guarding, cctv, access control, alarm monitoring, close protection, mobile patrol, cash in transit, video surveillance, keyholding, door supervision]

- id: pest-control
  name: Pest control
  parent: facility-services
  one: a pest control company
  field: pest control
  names: [pest control, pest management, exterminator, pest control company]
  cues: [pest, pest control, exterminating, exterminators, termite, fumigation, mosquito]
  hints: [bug]
  terms: [rodent, termite, bed bug, fumigation, bait station, cockroach, integrated pest management, wasp nest, bird proofing, infestation]

- id: equipment-rental
  name: Equipment rental
  parent: facility-services
  one: an equipment rental company
  field: equipment hire
  near: [machinery, construction]
  names: [equipment rental, plant hire, tool hire, equipment hire, equipment rental services, commercial and industrial equipment rental, crane hire]
  cues: [equipment rental, plant hire, tool hire, crane hire, rent all, tool rental, equipment hire, party rentals, crane service, marquee hire]
  hints: [rentals, hire, crane]
  terms: [scissor lift, generator hire, excavator rental, aerial platform, portable toilet, rental fleet, telehandler, site cabin, temporary power, day rate]
  buyers: [fleet-manager, procurement]

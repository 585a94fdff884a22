# Well-known employers in facility services, by industry.
facility-services:
  - { name: ISS Facility Services, aka: [ISS] }
  - { name: ABM Industries, aka: [ABM], domain: abm.com }
  - { name: Mitie, domain: mitie.com }
  - { name: OCS Group }
cleaning:
  - { name: Jani-King }
  - { name: ServiceMaster }
  - { name: Merry Maids }
  - { name: Molly Maid }
  - { name: Stanley Steemer }
laundry:
  - { name: Cintas, domain: cintas.com }
  - { name: Elis, domain: elis.com }
  - { name: Alsco }
  - { name: UniFirst, domain: unifirst.com }
  - { name: Vestis }
security-services:
  - { name: Securitas }
  - { name: Allied Universal, domain: aus.com }
  - { name: G4S }
  - { name: ADT, domain: adt.com }
  - { name: Prosegur, domain: prosegur.com }
  - { name: Brink's }
  - { name: GardaWorld }
  - { name: Verisure }
pest-control:
  - { name: Rentokil, aka: [Rentokil Initial] }
  - { name: Orkin }
  - { name: Terminix }
  - { name: Anticimex }
equipment-rental:
  - { name: United Rentals, domain: ur.com }
  - { name: Sunbelt Rentals, domain: sunbeltrentals.com }
  - { name: Herc Rentals }
  - { name: Loxam }
  - { name: Aggreko }
  - { name: Speedy Hire }

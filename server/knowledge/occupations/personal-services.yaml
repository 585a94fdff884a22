# Beauty, household, cleaning and funeral services.
- id: hairdresser
  name: Hairdresser
  plural: hairdressers
  near: [beauty-therapist, salon-manager]
  titles: [hairdresser, hair stylist, hairstylist, barber, hair colourist, cosmetologist, braider, coiffeur, friseur]
  at:
    - { industries: [salons-spas], titles: [stylist, colourist, style director, creative director] }
  industries: [salons-spas]
  duty: cut, colour and style hair
  terms: [haircut, balayage, hair extensions, blow dry, barbering]
  buys: [hair products, salon tools]

- id: beauty-therapist
  name: Beauty therapist
  plural: beauty therapists
  near: [hairdresser, makeup-artist]
  titles: [beauty therapist, beautician, esthetician, aesthetician, nail technician, nail artist, manicurist, lash technician, lash artist, brow artist, facialist, skin therapist, aesthetic practitioner, laser technician]
  at:
    - { industries: [salons-spas], titles: [therapist, technician] }
  industries: [salons-spas]
  duty: give skin, nail and beauty treatments
  terms: [facial, waxing, manicure, microneedling, lash extensions]
  buys: [skincare products, beauty equipment]

- id: makeup-artist
  name: Makeup artist
  plural: makeup artists
  near: [beauty-therapist]
  titles: [makeup artist, make up artist, mua, hair and makeup artist, sfx makeup artist, makeup designer]
  duty: do make-up for shoots, shows and weddings
  terms: [bridal makeup, prosthetic makeup, airbrush, editorial makeup, contouring]
  buys: [cosmetics]

- id: massage-therapist
  name: Massage therapist
  plural: massage therapists
  near: [complementary-therapist, physiotherapist]
  titles: [massage therapist, masseur, masseuse, lmt, spa therapist, sports massage therapist, myotherapist, bodyworker]
  duty: ease pain and tension through massage
  terms: [deep tissue, sports massage, remedial massage, aromatherapy, trigger point]

- id: salon-manager
  name: Salon manager
  plural: salon managers
  near: [hairdresser, beauty-therapist]
  titles: [salon manager, salon owner, spa manager, spa director, spa owner, barbershop owner, med spa owner, salon director]
  areas: [spa, spa and wellness]
  at:
    - { industries: [salons-spas], titles: [owner, manager, general manager] }
  industries: [salons-spas]
  duty: run salons or spas and choose their products
  leads: decide which brands and treatments are offered
  terms: [treatment menu, rebooking, chair rental, salon retail, spa operations]
  buys: [salon software, hair products, skincare products, salon furniture, towels]

- id: tattoo-artist
  name: Tattoo artist
  plural: tattoo artists
  near: [visual-artist]
  titles: [tattoo artist, tattooist, tattooer, body piercer, piercer]
  duty: design and apply tattoos and piercings
  terms: [tattoo, piercing, flash design, fine line, blackwork]

- id: nanny
  name: Nanny
  plural: nannies
  near: [early-years-educator]
  titles: [nanny, au pair, babysitter, childminder, governess, night nanny]
  duty: look after children in a home
  terms: [babysitting, newborn care, school run, sole charge, toddler]

- id: household-manager
  name: Household manager
  plural: household managers
  near: [nanny, executive-assistant]
  titles: [household manager, butler, private household manager, majordomo, lifestyle manager, professional organiser]
  duty: run private homes and their staff
  terms: [household staff, private residence, private service, formal service, decluttering]

- id: cleaner
  name: Cleaner
  plural: cleaners
  near: [cleaning-manager, caretaker]
  titles: [cleaner, janitor, housekeeper, room attendant, maid, cleaning operative, window cleaner, carpet cleaner, domestic worker, laundry attendant, dry cleaner, refuse collector, sanitation worker]
  duty: keep homes, workplaces and streets clean
  terms: [deep clean, office cleaning, domestic cleaning, floor care, end of tenancy]

- id: cleaning-manager
  name: Cleaning manager
  plural: cleaning managers
  near: [housekeeping-manager, facilities]
  titles: [cleaning manager, cleaning supervisor, cleaning contractor, custodial supervisor, laundry manager, evs manager, evs director]
  areas: [janitorial, custodial services, cleaning services]
  at:
    - { industries: [cleaning, laundry], titles: [owner, area manager, contract manager, site manager, supervisor, general manager] }
    - { industries: [hospitals, senior-care], titles: [environmental services] }
  duty: run cleaning or laundry teams and contracts
  leads: own cleaning budgets and choose supplies
  terms: [contract cleaning, commercial cleaning, cleaning audit, commercial laundry, cleaning schedule]
  buys: [cleaning supplies, cleaning machines, cleaning robots, workwear]

- id: caretaker
  name: Caretaker
  plural: caretakers
  near: [maintenance-technician, cleaner]
  titles: [caretaker, building superintendent, school custodian, doorman, hausmeister, building porter]
  at:
    - { industries: [schools], titles: [custodian, site manager, premises] }
    - { industries: [property-management], titles: [superintendent, porter, custodian] }
  duty: open, check and look after buildings
  terms: [minor repairs, building upkeep, key holding, boiler checks, locking up]

- id: gardener
  name: Gardener
  plural: gardeners
  near: [landscape-architect, horticulturist]
  titles: [gardener, landscaper, landscape gardener, head gardener, groundskeeper, landscape contractor, lawn care technician, irrigation technician]
  areas: [landscaping, grounds, grounds maintenance, lawn care]
  at:
    - { industries: [landscaping], titles: [owner, foreman, crew leader] }
  duty: plant and maintain gardens and grounds
  terms: [lawn, hedge, planting, garden maintenance, patio]
  buys: [plants, mowers, landscaping materials]

- id: pest-controller
  name: Pest controller
  plural: pest controllers
  near: [cleaning-manager]
  titles: [pest controller, exterminator, pest control technician, pest technician, fumigator, termite inspector]
  areas: [pest control, pest management]
  at:
    - { industries: [pest-control], titles: [technician, owner, service technician] }
  industries: [pest-control]
  duty: find and remove pests
  terms: [rodent, termite, bed bug, fumigation, infestation]

- id: funeral-director
  name: Funeral director
  plural: funeral directors
  titles: [funeral director, undertaker, mortician, embalmer, funeral arranger, funeral celebrant, crematorium manager, cemetery manager, funeral home owner]
  areas: [funeral services]
  at:
    - { industries: [funeral], titles: [director, owner, manager, arranger] }
  industries: [funeral]
  duty: arrange funerals and care for the dead
  terms: [cremation, burial, funeral plan, embalming, memorial service]
  buys: [coffins, urns, funeral software, flowers]

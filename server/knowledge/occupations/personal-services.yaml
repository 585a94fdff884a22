# Beauty, household, cleaning and funeral services.
- id: hairdresser
  name: Hairdresser
  plural: hairdressers
  near: [beauty-therapist, salon-manager]
  titles: [hairdresser, hair stylist, hairstylist, barber, hair colourist, cosmetologist, braider, coiffeur, friseur, peluquero, peluquera, friseurin, coiffeuse, parrucchiere, kapper, cabeleireiro, barbero]
  at:
    - { industries: [salons-spas], titles: [stylist, colourist, style director, creative director] }
  industries: [salons-spas]
  duty: cut, colour and style hair
  terms: [haircut, balayage, hair extensions, blow dry, barbering, hair colour, keratin, skin fade, beard trim, bridal hair, blowout, curly hair, updo, colour correction, hot towel shave, locs, foil highlights, hair perm]
  buys: [hair products, salon tools]

- id: beauty-therapist
  name: Beauty therapist
  plural: beauty therapists
  near: [hairdresser, makeup-artist]
  titles: [beauty therapist, beautician, esthetician, aesthetician, nail technician, nail artist, manicurist, lash technician, lash artist, brow artist, facialist, skin therapist, aesthetic practitioner, laser technician, esthéticienne, kosmetikerin, esteticista, estetista, schoonheidsspecialiste, nail tech, lash tech]
  at:
    - { industries: [salons-spas], titles: [therapist, technician] }
  industries: [salons-spas]
  duty: give skin, nail and beauty treatments
  terms: [waxing, manicure, microneedling, lash extensions, chemical peel, dermaplaning, gel nails, pedicure, microblading, brow lamination, laser hair removal, hydrafacial, spray tan, lash lift, acrylic nails, skin consultation, facial treatment, eyebrow threading]
  buys: [skincare products, beauty equipment]

- id: makeup-artist
  name: Makeup artist
  plural: makeup artists
  near: [beauty-therapist]
  titles: [makeup artist, make up artist, mua, hair and makeup artist, sfx makeup artist, makeup designer, maquilleuse, maquilladora, visagistin, visagiste, truccatrice]
  duty: do make-up for shoots, shows and weddings
  terms: [bridal makeup, prosthetic makeup, airbrush, editorial makeup, contouring, soft glam, sfx makeup, makeup lesson, wedding makeup, tv makeup, body painting, makeup trial, face chart, makeup kit, theatrical makeup, hair and makeup, face painting, false lashes]
  buys: [cosmetics]

- id: massage-therapist
  name: Massage therapist
  plural: massage therapists
  near: [complementary-therapist, physiotherapist]
  titles: [massage therapist, masseur, masseuse, lmt, spa therapist, sports massage therapist, myotherapist, bodyworker, masajista]
  industries: [salons-spas]
  duty: ease pain and tension through massage
  terms: [deep tissue, sports massage, remedial massage, aromatherapy, trigger point, swedish massage, myofascial release, hot stone, lymphatic drainage, thai massage, prenatal massage, chair massage, muscle tension, soft tissue, craniosacral, bodywork therapy, relaxation massage, shiatsu]
  buys: [massage tables, massage oils]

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
  terms: [treatment menu, rebooking, chair rental, salon retail, spa operations, booth rental, fresha, vagaro, day spa, med spa, treatment room, stylist retention, hair salon, nail salon, barbershop, phorest, column utilisation, spa menu]
  buys: [salon software, hair products, skincare products, salon furniture, towels, beauty equipment, online booking, card payments]

- id: tattoo-artist
  name: Tattoo artist
  plural: tattoo artists
  near: [visual-artist]
  titles: [tattoo artist, tattooist, tattooer, body piercer, piercer, tatuador, tatoueur, tätowierer]
  duty: design and apply tattoos and piercings
  terms: [tattoo, piercing, flash design, fine line, blackwork, tattooing, cover up, black and grey, irezumi, neo traditional, dotwork, sleeve tattoo, stick and poke, body jewellery, tattoo design, ear piercing, guest spot, tattoo removal]
  buys: [tattoo supplies]

- id: nanny
  name: Nanny
  plural: nannies
  near: [early-years-educator]
  titles: [nanny, au pair, babysitter, childminder, governess, night nanny, niñera, tagesmutter, nounou, assistante maternelle]
  duty: look after children in a home
  terms: [babysitting, newborn care, school run, sole charge, toddler, nanny share, live in childcare, after school care, sleep training, potty training, norland, paediatric first aid, playdate, infant care, bedtime routine, childminding, look after children, rota nanny]

- id: household-manager
  name: Household manager
  plural: household managers
  near: [nanny, executive-assistant]
  titles: [household manager, butler, private household manager, majordomo, lifestyle manager, professional organiser]
  duty: run private homes and their staff
  terms: [household staff, private residence, private service, formal service, decluttering, uhnw household, multiple residences, house manual, valeting, private estate, home organisation, silver service, personal errands, packing and unpacking, konmari, wardrobe care, domestic staff, private household]

- id: cleaner
  name: Cleaner
  plural: cleaners
  near: [cleaning-manager, caretaker]
  titles: [cleaner, janitor, housekeeper, room attendant, maid, cleaning operative, window cleaner, carpet cleaner, domestic worker, laundry attendant, dry cleaner, refuse collector, sanitation worker, reinigungskraft, limpiadora, agent d'entretien, femme de ménage, schoonmaker]
  duty: keep homes, workplaces and streets clean
  terms: [deep clean, office cleaning, domestic cleaning, floor care, end of tenancy, house cleaning, carpet cleaning, window cleaning, pressure washing, mopping, vacuuming, ironing, strip and wax, move out clean, oven cleaning, dry cleaning, builders clean, turnover cleaning]

- id: cleaning-manager
  name: Cleaning manager
  plural: cleaning managers
  near: [housekeeping-manager, facilities]
  titles: [cleaning manager, cleaning supervisor, cleaning contractor, custodial supervisor, laundry manager, evs manager, evs director]
  areas: [janitorial, custodial services, cleaning services]
  at:
    - { industries: [cleaning, laundry], titles: [owner, area manager, contract manager, site manager, supervisor, general manager] }
    - { industries: [hospitals, senior-care], titles: [environmental services] }
  industries: [cleaning]
  duty: run cleaning or laundry teams and contracts
  leads: own cleaning budgets and choose supplies
  terms: [contract cleaning, commercial cleaning, cleaning audit, commercial laundry, cleaning schedule, bicsc, issa, day porter, cleaning specification, periodic cleaning, terminal cleaning, janitorial contract, washroom services, cleaning crew, green cleaning, tunnel washer, linen hire, cleaning tender]
  buys: [cleaning supplies, cleaning machines, cleaning robots, workwear]

- id: caretaker
  name: Caretaker
  plural: caretakers
  near: [maintenance-technician, cleaner]
  titles: [caretaker, building superintendent, school custodian, doorman, hausmeister, building porter, conserje, gardien d'immeuble, huismeester]
  at:
    - { industries: [schools], titles: [custodian, site manager, premises] }
    - { industries: [property-management], titles: [superintendent, porter, custodian] }
  duty: open, check and look after buildings
  terms: [minor repairs, building upkeep, key holding, boiler checks, locking up, opening and locking, porterage, snow clearing, litter picking, bin store, fire alarm test, legionella checks, room setup, communal areas, changing bulbs, site upkeep, gritting, odd job]

- id: gardener
  name: Gardener
  plural: gardeners
  near: [landscape-architect, horticulturist]
  titles: [gardener, landscaper, landscape gardener, head gardener, groundskeeper, landscape contractor, lawn care technician, irrigation technician, gärtner, jardinier, jardinero, giardiniere, hovenier, paysagiste]
  areas: [landscaping, grounds, grounds maintenance, lawn care]
  at:
    - { industries: [landscaping], titles: [owner, foreman, crew leader] }
  industries: [landscaping]
  duty: plant and maintain gardens and grounds
  terms: [lawn, planting, garden maintenance, patio, mowing, mulching, hedge trimming, turfing, garden clearance, flower bed, yard work, sprinkler system, herbaceous border, kitchen garden, leaf removal, artificial grass, weeding, hedge cutting]
  buys: [plants, mowers, landscaping materials]

- id: pest-controller
  name: Pest controller
  plural: pest controllers
  near: [cleaning-manager]
  titles: [pest controller, exterminator, pest control technician, pest technician, fumigator, termite inspector, schädlingsbekämpfer]
  areas: [pest control, pest management]
  at:
    - { industries: [pest-control], titles: [technician, owner, service technician] }
  industries: [pest-control]
  duty: find and remove pests
  terms: [rodent, termite, bed bug, fumigation, infestation, cockroach, wasp nest, rat problem, mice, bait station, bird proofing, mosquito control, wildlife removal, bpca, pesticide applicator, woodworm, pest proofing, integrated pest management]
  buys: [pesticides, job management software]

- id: funeral-director
  name: Funeral director
  plural: funeral directors
  near: [celebrant]
  titles: [funeral director, undertaker, mortician, embalmer, funeral arranger, funeral celebrant, crematorium manager, cemetery manager, funeral home owner, bestatter, uitvaartverzorger, conseiller funéraire]
  areas: [funeral services]
  at:
    - { industries: [funeral], titles: [director, owner, manager, arranger] }
  industries: [funeral]
  duty: arrange funerals and care for the dead
  terms: [cremation, burial, funeral plan, embalming, memorial service, pre need, casket, hearse, direct cremation, bereaved families, eulogy, green burial, death certificate, chapel of rest, headstone, ashes, obituary, funeral arrangement]
  buys: [coffins, urns, funeral software, flowers]

- id: celebrant
  name: Celebrant
  plural: celebrants
  near: [clergy, wedding-planner]
  titles: [celebrant, wedding officiant, officiant, marriage celebrant, wedding celebrant, humanist celebrant, toastmaster]
  duty: write and lead wedding and funeral ceremonies
  terms: [wedding vows, vow renewal, naming ceremony, handfasting, officiate weddings, ceremony script, humanist ceremony, celebration of life, marriage licence, civil ceremony, eulogy, elopement, unity ceremony, interfaith ceremony, commitment ceremony, wedding ceremony, non religious funeral, order of service]

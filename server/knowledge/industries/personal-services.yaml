# Personal services: looking after people and their pets.
- id: personal-services
  name: Personal services
  one: a personal services business
  field: personal services
  names: [personal services, consumer services, personal and laundry services, local services, consumer service business, footwear and leather goods repair, reupholstery and furniture repair, personal and household goods repair]
  cues: [personal services, concierge, alterations]
  terms: [repeat clients, gift voucher, house call, tailoring, shoe repair, errand service, personal styling, matchmaking, clothing alterations, key cutting, cobbler, phone repair, personal shopping, image consulting, personal concierge, professional organizing, decluttering, house sitting, home organizing, household staff, butler, dating coach, astrology, tarot, luggage storage, mending, engraving, furniture repair, downsizing help, estate sale, personal errands, wardrobe styling, color analysis, lifestyle concierge, gift wrapping, domestic help, odd jobs, furniture assembly]

- id: salons-spas
  name: Salons and spas
  parent: personal-services
  one: a salon or spa
  field: the salon and spa trade
  near: [beauty]
  names: [salons and spas, salon, spa, hair salon, beauty salon, barbershop, barber shop, nail salon, med spa, medspa, day spa, personal care services, tattoo studio, hairdressers, barbers, beauty clinic, aesthetics clinic, salon chain, wellness center, massage studio, nail bar]
  cues: [salon, day spa, med spa, medspa, barbers, barbershop, hair, hairdressing, nails, lash, brow, massage, tattoo, beauty bar, beauty studio, coiffure, friseur, peluqueria, waxing, aesthetics, barberia, kapsalon, parrucchiere]
  hints: [spa, beauty, glow, wellness]
  terms: [haircut, hair color, manicure, facial, massage, botox, laser hair removal, balayage, chair rental, blowout, hairdressing, hair styling, hair extensions, keratin treatment, braiding, beard trim, hot shave, pedicure, gel nails, acrylic nails, lash extensions, brow shaping, microblading, waxing, eyebrow threading, spray tan, dermal filler, microneedling, chemical peel, hydrafacial, body contouring, spa treatment, sauna, aromatherapy, reflexology, tattoo, piercing, salon suite, salon booking, beauty treatments]
  buyers: [salon-manager]

- id: funeral
  name: Funeral services
  parent: personal-services
  one: a funeral business
  field: funeral care
  names: [funeral services, funeral home, funeral, deathcare, death care, cemetery, crematorium, undertaker, funeral directors, mortuary, funeral business, funeral company]
  cues: [funeral, funeral home, mortuary, cremation, crematorium, cemetery, undertakers, memorial park, funeral directors, bestattungen, funeraria, pompes funebres, funeral chapel]
  hints: [memorial, monuments]
  terms: [cremation, burial, casket, coffin, embalming, bereavement, prepaid funeral, obituary, headstone, urn, funeral plan, pre need, funeral arrangements, memorial service, celebration of life, direct cremation, natural burial, green burial, aquamation, human composting, ashes, interment, grave, gravestone, burial plot, columbarium, mausoleum, hearse, chapel of rest, eulogy, graveside, pallbearer, death certificate, next of kin, bereaved families, memorial masonry, online memorial, final expense, body repatriation, deceased]
  buyers: [funeral-director]

- id: pet-care
  name: Pet care
  parent: personal-services
  one: a pet care business
  field: pet care
  near: [veterinary, pet-products]
  names: [pet care, pet services, dog grooming, pet grooming, doggy daycare, dog daycare, kennel, pet sitting, dog walking, grooming salon, boarding kennel, pet hotel, cattery, dog training, pet care business]
  cues: [pet care, grooming, kennels, cattery, dog training, dog walking, pet sitting, doggy daycare, dog daycare, pet resort, pet hotel, pet spa, doggie]
  hints: [paws, dog, pet, k9, canine, wag]
  terms: [pet boarding, dog groomer, puppy class, obedience training, dog walker, cat sitting, nail trim, dog behavior, pet taxi, overnight boarding, dog boarding, cat boarding, dog sitting, pet sitter, dog trainer, puppy training, puppy socialization, agility training, dog park, dog wash, mobile grooming, cat grooming, deshedding, hand stripping, pet spa, pack walks, drop in visits, home boarding, pet transport, pet relocation, leash training, crate training, reactive dogs, service dog training, dog breeding, dog hotel, positive reinforcement, dog owners, playgroup for dogs, kennel cough]

# Personal services: looking after people and their pets.
- id: personal-services
  name: Personal services
  one: a personal services business
  field: personal services
  names: [personal services, consumer services, personal and laundry services, local services]
  cues: [personal services, concierge, alterations]
  terms: [appointment booking, walk in, repeat clients, gift voucher, house call, tailoring, shoe repair, errand service, personal styling, matchmaking]

- id: salons-spas
  name: Salons and spas
  parent: personal-services
  one: a salon or spa
  field: the salon and spa trade
  near: [beauty]
  names: [salons and spas, salon, spa, hair salon, beauty salon, barbershop, barber shop, nail salon, med spa, medspa, day spa, personal care services, tattoo studio]
  cues: [salon, day spa, med spa, medspa, barbers, barbershop, hair, hairdressing, nails, lash, brow, massage, tattoo, beauty bar, beauty studio, coiffure, friseur, peluqueria, waxing, aesthetics]
  hints: [spa, beauty, glow, wellness]
  terms: [haircut, hair color, manicure, facial, massage, botox, laser hair removal, balayage, chair rental, blowout]

- id: funeral
  name: Funeral services
  parent: personal-services
  one: a funeral business
  field: funeral care
  names: [funeral services, funeral home, funeral, deathcare, death care, cemetery, crematorium, undertaker]
  cues: [funeral, funeral home, mortuary, cremation, crematorium, cemetery, undertakers, memorial park, funeral directors, bestattungen, funeraria, pompes funebres, funeral chapel]
  hints: [memorial, monuments]
  terms: [cremation, burial, casket, coffin, embalming, bereavement, prepaid funeral, obituary, headstone, urn]

- id: pet-care
  name: Pet care
  parent: personal-services
  one: a pet care business
  field: pet care
  near: [veterinary, pet-products]
  names: [pet care, pet services, dog grooming, pet grooming, doggy daycare, dog daycare, kennel, pet sitting, dog walking]
  cues: [pet care, grooming, kennels, cattery, dog training, dog walking, pet sitting, doggy daycare, dog daycare, pet resort, pet hotel, pet spa, doggie]
  hints: [paws, dog, pet, k9, canine, wag]
  terms: [pet boarding, dog groomer, puppy class, obedience training, dog walker, cat sitting, nail trim, dog behavior, pet taxi, overnight boarding]

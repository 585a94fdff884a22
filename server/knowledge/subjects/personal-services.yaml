# Services that people buy for themselves and their households.
- name: hair
  terms: [hairdressing, hair salon, barbering, barbershop, balayage, hair extensions, hairstylist, hair color, textured hair, braiding, trichology, wigs]
- name: beauty treatments
  terms: [nail salon, manicure, lash extensions, microblading, esthetician, facials, makeup artist, waxing, day spa, spray tan, beauty therapist, permanent makeup]
- name: tattoos
  terms: [tattoo, tattooing, body piercing, tattoo studio, tattoo artist, tattoo removal, piercer, body art, henna, tattoo shop, tattooist, mehndi]
- name: funerals
  terms: [funeral, cremation, embalming, cemetery, green burial, mortuary, pre-need, deathcare, casket, crematorium, headstone, natural burial]
- name: household staff
  terms: [nanny, au pair, household staff, estate housekeeper, private household, maternity nurse, governess, lifestyle management, babysitting, domestic staff, night nanny, personal concierge]
- name: personal styling
  terms: [personal stylist, image consultant, wardrobe styling, personal shopper, color analysis, capsule wardrobe, fashion styling, personal styling, celebrity stylist, image consulting, closet edit, wardrobe consultant]
- name: home organising
  terms: [decluttering, professional organizer, home organization, konmari, senior move management, estate sale, closet organization, home organizing, estate clearance, feng shui, hoarding cleanup, home declutter]
- name: laundry
  terms: [dry cleaning, laundromat, launderette, linen service, commercial laundry, uniform rental, wash and fold, linen hire, industrial laundry, textile rental, garment care, clothing alterations]
- name: dating
  terms: [matchmaking, dating app, online dating, dating coach, matchmaker, speed dating, singles events, dating site, introduction agency, dating service, dating industry, matrimony site]

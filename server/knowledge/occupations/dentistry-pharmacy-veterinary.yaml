# Dental, pharmacy and animal health professions.
- id: dentist
  name: Dentist
  plural: dentists
  near: [dental-hygienist]
  titles: [dentist, dental surgeon, general dentist, associate dentist, principal dentist, cosmetic dentist, pediatric dentist, paediatric dentist, dental practitioner, dental officer, dental director, dds, dmd, bds, periodontist, endodontist, prosthodontist, implantologist, dental practice owner, zahnarzt, dentiste, dentista, tandarts]
  areas: [dentistry]
  at:
    - { industries: [dental], titles: [owner, practice owner, partner, principal, associate, doctor, clinical director, practice principal] }
  industries: [dental]
  duty: treat teeth and gums
  leads: run dental practices and choose their suppliers
  terms: [root canal, dental implant, crown, oral health, veneer, teeth whitening]
  buys: [dental supplies, dental equipment, dental software, intraoral scanner, dental lab services]

- id: orthodontist
  name: Orthodontist
  plural: orthodontists
  is: dentist
  titles: [orthodontist]
  areas: [orthodontics]
  industries: [dental]
  duty: straighten teeth and correct bites
  terms: [braces, clear aligner, invisalign, malocclusion, retainer]

- id: oral-surgeon
  name: Oral surgeon
  plural: oral surgeons
  is: dentist
  near: [surgeon]
  titles: [oral surgeon, oral and maxillofacial surgeon, maxillofacial surgeon]
  areas: [oral surgery, maxillofacial surgery]
  duty: operate on the mouth, jaw and face
  terms: [wisdom teeth, jaw surgery, bone graft, dental implant, tooth extraction]

- id: dental-hygienist
  name: Dental hygienist
  plural: dental hygienists
  near: [dentist, dental-assistant]
  titles: [dental hygienist, dental therapist, oral health therapist, rdh, hygienist]
  areas: [dental hygiene]
  industries: [dental]
  duty: clean teeth and prevent gum disease
  terms: [scale and polish, gum disease, periodontal, fluoride, oral hygiene]

- id: dental-assistant
  name: Dental assistant
  plural: dental assistants
  near: [dental-hygienist]
  titles: [dental assistant, dental nurse, orthodontic assistant, dental surgery assistant, dental receptionist]
  at:
    - { industries: [dental], titles: [treatment coordinator, nurse] }
  industries: [dental]
  duty: assist dentists and prepare patients
  terms: [chairside, dental x ray, dental impression, decontamination, dental charting]

- id: dental-technician
  name: Dental technician
  plural: dental technicians
  near: [dentist]
  titles: [dental technician, dental lab technician, dental laboratory technician, denturist, dental ceramist, dental prosthetist]
  industries: [dental]
  duty: make crowns, bridges and dentures
  terms: [denture, zirconia, crown and bridge, dental cad, exocad]

- id: pharmacist
  name: Pharmacist
  plural: pharmacists
  near: [pharmacy-technician]
  titles: [pharmacist, clinical pharmacist, community pharmacist, hospital pharmacist, retail pharmacist, pharmacist in charge, pharmacy manager, pharmacy owner, dispensing chemist, pharmd, locum pharmacist, apotheker, pharmacien]
  heads: [chief pharmacist, chief pharmacy officer, superintendent pharmacist]
  areas: [pharmacy, medicines management, medicines optimisation]
  at:
    - { industries: [pharmacies], titles: [owner, chemist, superintendent, proprietor] }
  duty: dispense medicines and check that they are safe
  leads: decide which medicines are stocked and from whom
  terms: [dispensing, formulary, drug interaction, compounding, medication review, 340b]
  buys: [pharmacy software, dispensing automation, generic medicines]

- id: pharmacy-technician
  name: Pharmacy technician
  plural: pharmacy technicians
  near: [pharmacist]
  titles: [pharmacy technician, pharmacy tech, pharmacy assistant, pharmacy dispenser, dispensing assistant, cpht]
  at:
    - { industries: [pharmacies], titles: [technician, dispenser] }
  duty: prepare prescriptions and manage medicine stock
  terms: [prescription, refill, dispensary, accuracy checking, blister pack]

- id: veterinarian
  name: Veterinarian
  plural: veterinarians
  near: [veterinary-nurse]
  titles: [veterinarian, vet, veterinary surgeon, vet surgeon, veterinary doctor, veterinary officer, dvm, mrcvs, bvsc, equine vet, farm vet, small animal vet, veterinary director, veterinary pathologist, tierarzt, vétérinaire]
  heads: [chief veterinary officer]
  areas: [veterinary medicine, veterinary services]
  at:
    - { industries: [veterinary], titles: [owner, practice owner, partner, clinical director, medical director, surgeon, doctor] }
  industries: [veterinary]
  duty: diagnose and treat animals
  leads: run veterinary teams and choose their suppliers
  terms: [animal health, small animal, herd health, neutering, companion animal]
  buys: [veterinary software, veterinary medicines, veterinary equipment]

- id: veterinary-nurse
  name: Veterinary nurse
  plural: veterinary nurses
  near: [veterinarian]
  titles: [veterinary nurse, vet nurse, veterinary technician, vet tech, veterinary assistant, veterinary technologist, rvn, lvt]
  at:
    - { industries: [veterinary], titles: [nurse, technician, head nurse] }
  industries: [veterinary]
  duty: nurse animals and assist in their surgery
  terms: [animal nursing, animal handling, anaesthetic monitoring, nurse clinic, pet health]

- id: animal-carer
  name: Animal carer
  plural: animal carers
  near: [veterinary-nurse, zookeeper]
  titles: [animal carer, dog groomer, pet groomer, groomer, dog walker, pet sitter, dog trainer, animal trainer, animal behaviourist, kennel manager, kennel assistant, animal care assistant, animal welfare officer, animal control officer, animal shelter manager]
  areas: [animal care]
  at:
    - { industries: [pet-care], titles: [trainer, handler] }
  duty: groom, train and look after animals
  terms: [dog training, pet grooming, dog boarding, animal behaviour, puppy]

- id: zookeeper
  name: Zookeeper
  plural: zookeepers
  near: [animal-carer, ecologist]
  titles: [zookeeper, zoo keeper, animal keeper, aquarist, wildlife rehabilitator]
  at:
    - { industries: [attractions], titles: [keeper] }
  duty: feed and care for wild animals in collections
  terms: [animal husbandry, animal enrichment, captive breeding, enclosure, exotic animal]

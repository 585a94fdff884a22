# Dental, pharmacy and animal health professions.
- id: dentist
  name: Dentist
  plural: dentists
  near: [dental-hygienist, orthodontist]
  titles: [dentist, dental surgeon, general dentist, associate dentist, principal dentist, cosmetic dentist, pediatric dentist, paediatric dentist, dental practitioner, dental officer, dental director, dds, dmd, bds, periodontist, endodontist, prosthodontist, implantologist, dental practice owner, zahnarzt, dentiste, dentista, tandarts, odontólogo, odontóloga, odontoiatra, zahnärztin, chirurgien dentiste, cirurgião dentista, médico dentista]
  areas: [dentistry]
  at:
    - { industries: [dental], titles: [owner, practice owner, partner, principal, associate, doctor, clinical director, practice principal] }
  industries: [dental]
  duty: treat teeth and gums
  leads: run dental practices and choose their suppliers
  terms: [root canal, dental implant, oral health, veneer, teeth whitening, restorative dentistry, dental filling, toothache, endodontics, periodontics, prosthodontics, cosmetic dentistry, smile makeover, composite bonding, cerec, tooth decay, dental check up, tooth extraction, uda, dental crown]
  buys: [dental supplies, dental equipment, dental software, intraoral scanner, dental lab services, dental chairs, dental implants, clear aligners]

- id: orthodontist
  name: Orthodontist
  plural: orthodontists
  is: dentist
  near: [oral-surgeon]
  titles: [orthodontist, kieferorthopäde, ortodoncista, orthodontiste]
  areas: [orthodontics]
  industries: [dental]
  duty: straighten teeth and correct bites
  terms: [braces, clear aligner, invisalign, malocclusion, teeth straightening, crooked teeth, overbite, underbite, crossbite, cephalometric, palatal expander, lingual braces, archwire, bite correction, fixed appliance, dental crowding, aligner, orthodontic retainer]
  buys: [clear aligners, intraoral scanner]

- id: oral-surgeon
  name: Oral surgeon
  plural: oral surgeons
  is: dentist
  near: [surgeon]
  titles: [oral surgeon, oral and maxillofacial surgeon, maxillofacial surgeon]
  areas: [oral surgery, maxillofacial surgery]
  duty: operate on the mouth, jaw and face
  terms: [wisdom teeth, jaw surgery, bone graft, dental implant, tooth extraction, orthognathic, tmj, sinus lift, impacted tooth, facial trauma, omfs, cleft palate, oral cancer, all on 4, dentoalveolar, jaw fracture, apicoectomy, third molar]
  buys: [dental implants, bone graft materials]

- id: dental-hygienist
  name: Dental hygienist
  plural: dental hygienists
  near: [dentist, dental-assistant]
  titles: [dental hygienist, dental therapist, oral health therapist, rdh, hygienist]
  areas: [dental hygiene]
  industries: [dental]
  duty: clean teeth and prevent gum disease
  terms: [scale and polish, gum disease, periodontal, fluoride, oral hygiene, teeth cleaning, root planing, prophy, fissure sealant, gingivitis, plaque removal, tartar, bleeding gums, air polishing, perio charting, flossing, periodontal maintenance, ultrasonic scaler]

- id: dental-assistant
  name: Dental assistant
  plural: dental assistants
  near: [dental-hygienist]
  titles: [dental assistant, dental nurse, orthodontic assistant, dental surgery assistant, dental receptionist]
  at:
    - { industries: [dental], titles: [treatment coordinator, nurse] }
  industries: [dental]
  duty: assist dentists and prepare patients
  terms: [chairside, dental x ray, dental impression, decontamination, dental charting, four handed dentistry, bitewing, temporary crown, dentrix, eaglesoft, danb, nebdn, coronal polishing, operatory, alginate, rubber dam, efda, tray setup]

- id: dental-technician
  name: Dental technician
  plural: dental technicians
  near: [dentist]
  titles: [dental technician, dental lab technician, dental laboratory technician, denturist, dental ceramist, dental prosthetist, zahntechniker, prothésiste dentaire]
  industries: [dental]
  duty: make crowns, bridges and dentures
  terms: [denture, zirconia, crown and bridge, dental cad, exocad, 3shape, dental lab, wax up, emax, shade matching, implant abutment, night guard, dental milling, porcelain layering, partial denture, false teeth, articulator, dental prosthetics]
  buys: [dental milling machines, dental materials]

- id: pharmacist
  name: Pharmacist
  plural: pharmacists
  near: [pharmacy-technician]
  titles: [pharmacist, clinical pharmacist, community pharmacist, hospital pharmacist, retail pharmacist, pharmacist in charge, pharmacy manager, pharmacy owner, dispensing chemist, pharmd, locum pharmacist, apotheker, pharmacien, farmacéutico, farmacéutica, farmacista, apothekerin, pharmacienne]
  heads: [chief pharmacist, chief pharmacy officer, superintendent pharmacist]
  areas: [pharmacy, medicines management, medicines optimisation]
  at:
    - { industries: [pharmacies], titles: [owner, chemist, superintendent, proprietor] }
  industries: [pharmacies]
  duty: dispense medicines and check that they are safe
  leads: decide which medicines are stocked and from whom
  terms: [dispensing, formulary, drug interaction, compounding, medication review, 340b, medication therapy management, medicines reconciliation, controlled drug, deprescribing, bcps, mpharm, rph, gphc, pharmacotherapy, medication safety, over the counter, drug shortage, polypharmacy, prescription]
  buys: [pharmacy software, dispensing automation, generic medicines]

- id: pharmacy-technician
  name: Pharmacy technician
  plural: pharmacy technicians
  near: [pharmacist]
  titles: [pharmacy technician, pharmacy tech, pharmacy assistant, pharmacy dispenser, dispensing assistant, cpht]
  at:
    - { industries: [pharmacies], titles: [technician, dispenser] }
  duty: prepare prescriptions and manage medicine stock
  terms: [prescription, dispensary, accuracy checking, blister pack, prescription filling, ptcb, pyxis, omnicell, dosette box, sterile compounding, unit dose, repeat prescription, usp 797, iv admixture, medication history, pill counting, dispensing robot, prescription refill]

- id: veterinarian
  name: Veterinarian
  plural: veterinarians
  near: [veterinary-nurse]
  titles: [veterinarian, vet, veterinary surgeon, vet surgeon, veterinary doctor, veterinary officer, dvm, mrcvs, bvsc, equine vet, farm vet, small animal vet, veterinary director, veterinary pathologist, tierarzt, vétérinaire, veterinario, veterinaria, tierärztin, dierenarts, médico veterinário, vmd]
  heads: [chief veterinary officer]
  areas: [veterinary medicine, veterinary services]
  at:
    - { industries: [veterinary], titles: [owner, practice owner, partner, clinical director, medical director, surgeon, doctor] }
  industries: [veterinary]
  duty: diagnose and treat animals
  leads: run veterinary teams and choose their suppliers
  terms: [animal health, small animal, herd health, neutering, companion animal, spay, sick dog, sick cat, pet vaccination, lameness, large animal, exotic pet, canine, feline, tb testing, veterinary surgery, animal welfare, pet health, zoonosis]
  buys: [veterinary software, veterinary medicines, veterinary equipment, pet food, veterinary diagnostics]

- id: veterinary-nurse
  name: Veterinary nurse
  plural: veterinary nurses
  near: [veterinarian]
  titles: [veterinary nurse, vet nurse, veterinary technician, vet tech, veterinary assistant, veterinary technologist, rvn, lvt]
  at:
    - { industries: [veterinary], titles: [nurse, technician, head nurse] }
  industries: [veterinary]
  duty: nurse animals and assist in their surgery
  terms: [animal nursing, animal handling, anaesthetic monitoring, nurse clinic, pet health, animal restraint, microchipping, kennel care, flea and worming, puppy clinic, vtne, pet dental, veterinary anaesthesia, nail clipping, pet first aid, animal inpatient, pet weight clinic, veterinary triage]

- id: animal-carer
  name: Animal carer
  plural: animal carers
  near: [veterinary-nurse, zookeeper]
  titles: [animal carer, dog groomer, pet groomer, groomer, dog walker, pet sitter, dog trainer, animal trainer, animal behaviourist, kennel manager, kennel assistant, animal care assistant, animal welfare officer, animal control officer, animal shelter manager, dog behaviourist, canine behaviourist]
  areas: [animal care]
  at:
    - { industries: [pet-care], titles: [trainer, handler] }
  industries: [pet-care]
  duty: groom, train and look after animals
  terms: [dog training, pet grooming, dog boarding, animal behaviour, puppy, dog walking, pet sitting, doggy daycare, obedience training, reactive dog, cattery, kennel, rehoming, animal rescue, hand stripping, clicker training, dog agility, assistance dog]
  buys: [pet food, grooming supplies, pet booking software]

- id: zookeeper
  name: Zookeeper
  plural: zookeepers
  near: [animal-carer, ecologist]
  titles: [zookeeper, zoo keeper, animal keeper, aquarist, wildlife rehabilitator]
  at:
    - { industries: [attractions], titles: [keeper] }
  duty: feed and care for wild animals in collections
  terms: [animal husbandry, animal enrichment, captive breeding, exotic animal, aza, eaza, primate, big cat, reptile, aviary, studbook, keeper talk, species survival plan, aquarium, wildlife rescue, hoofstock, hand rearing, animal enclosure]

# Healthcare: those who treat and care for people and animals, and their suppliers.
- id: healthcare
  name: Healthcare
  one: a healthcare organisation
  field: healthcare
  near: [life-sciences]
  names: [healthcare, health care, healthcare provider, health sector, health services, hospitals and health care, medical field, healthcare industry, health care and social assistance, health, medical, medicine, health company, care provider, health provider, provider organization, health and human services, healthcare services, medical sector]
  cues: [healthcare, health care, health, medical, health services, salud, sante, saude, gesundheit, zorg]
  hints: [care, med, wellness]
  terms: [patient, clinical, hipaa, patient care, medical record, chronic disease, reimbursement, diabetes, care pathway, clinician, patient outcomes, patient experience, patient engagement, care coordination, care delivery, population health, clinical care, medical care, clinical workflow, clinical governance, health outcomes, health records, womens health, mens health, maternity, pediatric, cardiology, cancer care, obesity, hypertension, wound care, pain management, occupational health, integrated care, long term conditions, social determinants, medical treatment, diagnosis, clinical staff, rehabilitation]
  buyers: [hospital-administrator, practice-manager, procurement]

- id: hospitals
  name: Hospitals
  parent: healthcare
  one: a hospital or health system
  field: hospital care
  near: [clinics]
  names: [hospitals, health system, hospital system, hospital group, nhs trust, nhs, medical center, academic medical center, acute trust, general medical and surgical hospitals, healthcare system, general hospital, community hospital, teaching hospital, childrens hospital, rural hospital, private hospital, hospital network, hospital chain, hospital trust, health board, hospital and health care, idn, trauma center]
  cues: [hospital, medical center, infirmary, health system, healthcare system, nhs, nhs trust, nhs foundation trust, foundation trust, university hospital, university medical center, university health, health board, health network, local health district, regional health, memorial health, cancer center, klinikum, krankenhaus, universitatsklinikum, hopital, centre hospitalier, chu, ospedale, ziekenhuis, sjukhus, sykehus, szpital, hastanesi, spital, rumah sakit]
  hints: [health, memorial, mercy, regional]
  terms: [inpatient, acute care, icu, emergency department, operating room, hospital ward, patient flow, discharge planning, readmission, infection control, bed management, sepsis, patient safety, emergency room, a and e, intensive care, nicu, operating theatre, elective surgery, labor and delivery, maternity ward, med surg, length of stay, bed capacity, hospital beds, critical access, tertiary care, secondary care, nurse staffing, nurse call, sterile processing, joint commission, magnet status, hospital pharmacy, cath lab, hospital acquired infection, value analysis, perioperative, bedside, ward round, waiting times, hospitalist, transfer center]
  buyers: [hospital-administrator, procurement, it, clinical-engineer, medical-director]

- id: clinics
  name: Clinics
  parent: healthcare
  one: a clinic or medical practice
  field: outpatient care
  near: [hospitals]
  names: [clinics, medical practice, medical clinic, physician practice, physician group, doctors office, outpatient clinic, outpatient care centers, private clinic, urgent care, surgery center, ambulatory care, offices of physicians, medical group, specialist clinic, medical office, physicians, specialty practice, dialysis center, alternative medicine, family planning centers, dermatology clinic, doctors practice]
  cues: [clinic, clinica, clinique, klinik, kliniek, polyclinic, medical group, medical associates, physicians, urgent care, surgery center, surgical associates, dermatology, cardiology, orthopedics, pediatrics, urology, gastroenterology, obgyn, ob gyn, plastic surgery, podiatry, audiology, hearing center, dialysis, anesthesia, womens health, medical practice]
  hints: [praxis, specialists, medicine, md]
  terms: [outpatient, patient appointment, medical billing, day surgery, patient intake, no show, referral letter, walk in, consultation room, copay, ambulatory surgery, same day appointment, specialist consultation, minor surgery, endoscopy, colonoscopy, dermatology, orthopedics, podiatry, hearing test, dialysis, infusion therapy, allergy testing, sleep study, pain clinic, cosmetic surgery, vein treatment, sexual health, travel vaccination, private patients, self pay, patient scheduling, appointment reminder, exam room, insurance verification, concierge medicine, acupuncture, naturopathy, weight loss clinic, physician owned]
  buyers: [practice-manager, doctor]

- id: primary-care
  name: Primary care
  parent: clinics
  one: a primary care practice
  field: primary care
  names: [primary care, gp practice, gp surgery, general practice, family practice, family medicine practice, community health center, fqhc, primary care practice, gp clinic, doctors surgery, family clinic, primary care network, health center]
  cues: [primary care, family medicine, family practice, general practice, gp surgery, health center, community health center, family health, family physicians, group practice, road surgery, street surgery, hausarzt, huisartsenpraktijk, centro de salud]
  hints: [surgery, doctors, medical practice]
  terms: [annual checkup, vaccination, repeat prescription, chronic disease management, preventive care, patient panel, health screening, triage, minor illness, continuity of care, family medicine, family doctor, annual physical, wellness visit, well child visit, direct primary care, medical home, gp appointment, registered patients, qof, social prescribing, bulk billing, health check, cervical screening, blood pressure check, childhood immunization, sick visit, sliding fee, patient list, out of hours, minor ailments, diabetes review, asthma review, primary healthcare, care gaps, sick note, general medical services, preventative medicine]
  buyers: [practice-manager, doctor]

- id: dental
  name: Dental practices
  parent: clinics
  one: a dental practice or group
  field: dental care
  names: [dental practices, dental, dentistry, dental clinic, dental office, dental group, dental surgery, dso, dental service organization, offices of dentists, orthodontic practice, dentists, dental chain, dental lab, dental laboratory, orthodontics]
  cues: [dental, dentistry, dentists, orthodontics, orthodontist, endodontics, periodontics, oral surgery, dds, dmd, dental clinic, dental surgery, clinica dental, zahnarzt, zahnarztpraxis, dentaire, odontologia, tandarts, zahnmedizin, tandlakare, dentistico, odontoiatrico]
  hints: [smile, tooth, teeth, ortho]
  terms: [dental implant, clear aligner, braces, root canal, teeth whitening, denture, oral hygiene, veneers, intraoral scanner, oral health, dental crown, invisalign, dental cleaning, tooth extraction, wisdom teeth, dental filling, dental bridge, cosmetic dentistry, pediatric dentistry, sedation dentistry, periodontal, gum disease, endodontic, prosthodontic, dental x ray, cbct, dental chair, dental hygiene, fluoride, tooth decay, mouthguard, smile makeover, teeth, dental care, dental checkup, oral surgery, operatory, zirconia crown, dental impression]
  buyers: [dentist, practice-manager]

- id: physiotherapy
  name: Physiotherapy clinics
  parent: clinics
  one: a physical therapy or rehabilitation clinic
  field: physical rehabilitation
  names: [physiotherapy clinics, physio clinic, physical therapy clinic, physiotherapy practice, physical therapy practice, rehab clinic, chiropractic clinic, physical occupational and speech therapists, sports medicine clinic, physiotherapy, physical therapy, pt clinic, chiropractors, rehabilitation clinic, osteopathy clinic, therapy clinic]
  cues: [physiotherapy, physio, physical therapy, chiropractic, osteopathy, sports medicine, physiotherapie, fisioterapia, fysiotherapie, physiotherapy clinic, physio clinic, occupational therapy, speech therapy, kinesitherapie, chiropractor]
  hints: [rehab, rehabilitation, spine, movement]
  terms: [musculoskeletal, back pain, sports injury, manual therapy, exercise prescription, dry needling, post operative rehab, gait, pelvic floor, range of motion, msk, neck pain, knee pain, shoulder pain, sciatica, acl rehab, injury rehabilitation, sports rehab, spinal adjustment, chiropractic, osteopathy, hydrotherapy, shockwave therapy, clinical pilates, home exercise program, vestibular rehab, neuro rehab, stroke rehab, hand therapy, occupational therapy, speech therapy, sports massage, joint mobilization, posture, balance training, return to sport, tendinopathy, whiplash, electrotherapy, work hardening]
  buyers: [practice-manager, physiotherapist]

- id: optometry
  name: Eye care
  parent: clinics
  one: an eye care practice
  field: eye care
  names: [eye care, optometry, eyecare, opticians, optometry practice, eye clinic, optical practice, optical retail, optical store, optical chain, ophthalmology practice, eye hospital, optometrists]
  cues: [optometry, optometrists, opticians, eye care, eyecare, eye clinic, eye center, vision center, vision care, ophthalmology, eye associates, optica, optik, augenoptik, opticien, ottica]
  hints: [eye, vision, optical]
  terms: [eye exam, contact lens, eyeglasses, spectacles, lasik, cataract, glaucoma, myopia, retinal imaging, dry eye, eye test, sight test, prescription glasses, prescription lenses, varifocal, progressive lenses, spectacle frames, eyewear, vision therapy, low vision, macular degeneration, diabetic retinopathy, oct scan, visual field, refraction, laser eye surgery, refractive surgery, intraocular lens, orthokeratology, astigmatism, presbyopia, slit lamp, lens edging, optical lab, eye health, vision screening, ophthalmic, ophthalmology, retina, cornea]
  buyers: [practice-manager, optometrist]

- id: fertility
  name: Fertility clinics
  parent: clinics
  one: a fertility clinic
  field: fertility care
  names: [fertility clinics, fertility, ivf clinic, reproductive medicine, fertility center, ivf center, fertility practice, sperm bank, egg bank]
  cues: [fertility, ivf, reproductive medicine, fertility clinic, kinderwunsch, fertilidad]
  hints: [reproductive, conceive]
  terms: [ivf, egg freezing, embryo, iui, sperm donor, surrogacy, infertility, embryology, ovulation, egg donation, in vitro fertilization, icsi, embryo transfer, egg retrieval, frozen embryo, fertility preservation, fertility testing, fertility treatment, preimplantation testing, pgt, semen analysis, andrology, ovarian reserve, amh, ovarian stimulation, donor eggs, gestational carrier, assisted reproduction, reproductive endocrinology, recurrent miscarriage, pcos, endometriosis, blastocyst, vitrification, family building, trying to conceive, male infertility, fertility benefits, insemination]
  buyers: [practice-manager, doctor]

- id: mental-health
  name: Mental health
  parent: healthcare
  one: a mental health provider
  field: mental health care
  near: [clinics]
  names: [mental health, mental health care, behavioral health, therapy practice, counseling practice, counselling service, addiction treatment, psychiatric hospital, psychology practice, rehab center, treatment center, counseling center, psychiatry practice, mental health clinic, mental health provider, behavioral health provider, psychotherapy practice]
  cues: [mental health, behavioral health, counseling, psychotherapy, psychology, psychological, psychiatry, psychiatric, recovery center, addiction, treatment center, aba]
  hints: [therapy, mind, recovery, wellbeing]
  terms: [anxiety, depression, cbt, talk therapy, substance use, trauma therapy, eating disorder, suicide prevention, adhd, autism, employee assistance program, psychotherapy, counseling, psychiatry, couples therapy, family therapy, group therapy, online therapy, teletherapy, dbt, emdr, ptsd, ocd, bipolar, schizophrenia, addiction, detox, opioid treatment, sober living, intensive outpatient, crisis line, mindfulness, burnout, grief counseling, aba therapy, neurodiversity, psychological assessment, camhs, emotional wellbeing, mental illness, peer support]
  buyers: [practice-manager]

- id: senior-care
  name: Senior care
  parent: healthcare
  one: a care home or senior living provider
  field: care for older people
  near: [home-care]
  names: [senior care, care home, nursing home, senior living, assisted living, aged care, elder care, eldercare, elderly care, long term care, retirement community, retirement home, skilled nursing facility, nursing homes and residential care facilities, services for the elderly and disabled, care home group, care operator, senior housing, residential care, retirement village, snf, care facility, agetech, care sector, adult social care]
  cues: [senior living, assisted living, care home, nursing home, aged care, retirement village, retirement community, retirement living, memory care, skilled nursing, nursing and rehabilitation, residential care, rest home, senior care, elder care, pflegeheim, ehpad, seniorenheim, post acute, altenheim, woonzorgcentrum, residencia de mayores]
  hints: [manor, lodge, care, senior]
  terms: [dementia, memory care, fall prevention, older adults, independent living, respite care, resident care, aging, ageing, cqc inspection, alzheimer, skilled nursing, nursing care, dementia care, elderly, seniors, older people, care residents, care beds, continuing care, life plan community, extra care, sheltered housing, adult day care, post acute, pressure ulcer, emar, activities of daily living, geriatric, frailty, care plan, resident engagement, falls detection, care fees, retirement living, mds assessment, convalescent, later life, wander management, care staff]
  buyers: [operations, nurse, procurement, care-manager]

- id: home-care
  name: Home care
  parent: healthcare
  one: a home care or hospice provider
  field: care at home
  near: [senior-care]
  names: [home care, homecare, home health, home health care services, home health agency, domiciliary care, in home care, hospice, disability services, ndis provider, care agency, home care agency, hospice provider, supported living provider, disability provider]
  cues: [home care, homecare, home health, home healthcare, hospice, visiting nurse, caregivers, domiciliary, care at home, pflegedienst, thuiszorg, disability services, supported living]
  hints: [care, carers, companions]
  terms: [live in care, caregiver, personal care visit, palliative care, aging in place, visit verification, home visit, end of life, companionship, reablement, home help, home nursing, visiting nurse, home health aide, private duty, companion care, overnight care, care at home, care visits, family caregiver, unpaid carer, home infusion, hospital at home, hospice care, telecare, personal alarm, meal preparation, bathing assistance, medication reminders, supported living, learning disability, disability support, ndis, direct payments, medicaid waiver, evv, complex care, care package, homebound, carer]
  buyers: [operations, nurse, care-manager]

- id: ambulance-services
  name: Ambulance services
  parent: healthcare
  one: an ambulance service
  field: emergency medical care
  near: [hospitals, fire-rescue]
  names: [ambulance services, emergency medical services, air ambulance, patient transport, ambulance company, ambulance trust, ems agency, ambulance operator]
  cues: [ambulance, emergency medical services, county ems, paramedic services, medical transport, rettungsdienst, ambulance service nhs trust, ambulance service nhs foundation trust]
  hints: [ems, medevac]
  terms: [prehospital, defibrillator, stretcher, emergency dispatch, advanced life support, medevac, first aid, trauma response, cardiac arrest, blue light, ambulance, paramedic, emt, basic life support, critical care transport, non emergency transport, nemt, interfacility transfer, event medical cover, response times, epcr, rapid response vehicle, community paramedicine, medical repatriation, hems, cpr, aed, mass casualty, emergency call, ambulance billing, handover delay, medical evacuation, resuscitation, patient transfer, emergency care, airway management, wheelchair transport]
  buyers: [operations, fleet-manager, procurement]

- id: pharmacies
  name: Pharmacies
  parent: healthcare
  one: a pharmacy business
  field: pharmacy
  names: [pharmacies, drugstore, drug store, retail pharmacy, community pharmacy, pharmacy chain, chemist shop, specialty pharmacy, chemists, online pharmacy, independent pharmacy, compounding pharmacy, retail health and personal care products]
  cues: [pharmacy, drugstore, drug store, chemist, apotheke, pharmacie, farmacia, apotheek, apotek, drogaria]
  hints: [rx, drug, apothecary]
  terms: [prescription, dispensing, over the counter, compounding, medication adherence, refill, blister pack, flu shot, medication review, controlled drugs, prescription delivery, e prescribing, otc medicine, medication management, medication therapy, pill pack, dispensing robot, pharmacy counter, dispensary software, generic substitution, "340b", pharmacy first, repeat dispensing, mail order pharmacy, long term pharmacy, drug interaction, medicines, front of store, pharmacy benefits, scripts filled, dosette box, cold and flu, pharmacy services, specialty medication, prescription refill, drug pricing, medication delivery, sterile compounding]
  buyers: [pharmacist, retail-buyer]

- id: diagnostics
  name: Diagnostics
  parent: healthcare
  one: a diagnostics company or laboratory
  field: medical diagnostics
  near: [medical-devices, biotech]
  names: [diagnostics, medical lab, medical laboratory, clinical lab, pathology lab, imaging center, medical and diagnostic laboratories, in vitro diagnostics, ivd, diagnostics company, diagnostic lab, radiology group, diagnostic center, health diagnostics, reference lab]
  cues: [diagnostics, pathology, radiology, medical imaging, clinical laboratories, medical laboratories, imaging center, dx, path labs]
  hints: [imaging, laboratories, lab]
  terms: [blood test, assay, pcr, biomarker, point of care test, genetic testing, mri, biopsy, rapid test, cancer screening, phlebotomy, molecular diagnostics, immunoassay, lateral flow, liquid biopsy, companion diagnostic, histopathology, digital pathology, cytology, clinical chemistry, hematology analyzer, lab test, home test kit, drug testing, prenatal testing, newborn screening, clia, specimen collection, ct scan, x ray, mammography, pet scan, teleradiology, medical imaging, diagnostic imaging, early detection, elisa, urinalysis, diagnostic test, dna test, laboratory information system]
  buyers: [procurement, quality]

- id: health-tech
  name: Health tech
  parent: healthcare
  one: a health technology company
  field: digital health
  near: [software, medical-devices]
  names: [health tech, healthtech, digital health, health technology, healthcare technology, health it, healthcare it, healthcare software, telehealth, telemedicine, femtech, ehealth, digital therapeutics, health software, medical software, health startup, healthcare startup, mhealth, healthcare ai, clinical software, consumer health and wellness, hospital software]
  cues: [healthtech, health tech, digital health, telehealth, telemedicine, health technologies, ehealth, medical software, health informatics, health ai]
  hints: [health, care, med, doc]
  terms: [electronic health record, ehr, emr, remote patient monitoring, patient portal, virtual care, fhir, clinical decision support, medical scribe, health app, revenue cycle, hl7, interoperability, health data, patient app, symptom checker, online doctor, video consultation, virtual clinic, virtual ward, clinical documentation, ambient scribe, medical coding, revenue cycle management, practice management software, patient messaging, care navigation, digital front door, pacs, health information exchange, clinical ai, medical ai, digital biomarker, period tracking, wellness app, e triage, patient reported outcomes, electronic patient record, health analytics, nurse scheduling software]
  buyers: [engineering-leader, product-manager]

- id: medical-devices
  name: Medical devices
  parent: healthcare
  one: a medical device company
  field: medical devices
  near: [diagnostics, medical-supplies]
  names: [medical devices, medtech, med tech, medical technology, medical equipment manufacturing, medical device company, device maker, device manufacturer, medical device maker, medical device manufacturer, surgical devices, dental implant maker]
  cues: [medical devices, medtech, medical technology, medical systems, medical instruments, medizintechnik, surgical instruments, implants, prosthetics, orthotics]
  hints: [medical, surgical, ortho, vascular, biomedical, neuro]
  terms: ["510 k", iso 13485, catheter, implant, stent, pacemaker, surgical robot, infusion pump, ventilator, hearing aid, ultrasound, glucose monitor, prosthesis, endoscope, fda clearance, eu mdr, premarket approval, de novo, design controls, class ii device, orthopedic implant, spinal implant, heart valve, neuromodulation, neurostimulation, surgical instrument, minimally invasive, laparoscopic, patient monitor, ecg, pulse oximeter, insulin pump, cpap, drug delivery device, autoinjector, guidewire, ablation, suture, orthotics, prosthetics, cochlear implant, biomaterial, post market surveillance, implantable]
  buyers: [quality, engineer, procurement]

- id: medical-supplies
  name: Medical supplies
  parent: healthcare
  one: a medical supplier
  field: medical supply
  near: [medical-devices, pharmacies]
  names: [medical supplies, medical distributor, medical supplier, medical distribution, durable medical equipment, dme, pharmaceutical wholesaler, dental supplier, healthcare distributor, group purchasing organization, medical equipment, medical supply company, medical wholesaler, drug wholesaler, gpo, wholesale drugs and sundries, pharmaceutical distributor, dental supplies]
  cues: [medical supply, medical equipment, surgical supply, dental supply, medical products, healthcare supplies, medical distributors, home medical, sanitatshaus]
  hints: [medical, mobility]
  terms: [ppe, exam gloves, syringe, wound dressing, wheelchair, medical consumables, hospital bed, incontinence products, scrubs, oxygen concentrator, nitrile gloves, surgical mask, surgical gown, surgical drape, bandage, gauze, needles, iv set, sharps container, ostomy, mobility aids, walking frame, mobility scooter, stairlift, patient hoist, pressure mattress, exam table, procedure pack, first aid kit, compression stockings, nebulizer, home oxygen, dental consumables, disinfectant wipes, stethoscope, medical disposables, surgical supplies, hospital supplies, daily living aids, autoclave]
  buyers: [procurement, distributor]

- id: veterinary
  name: Veterinary practices
  parent: healthcare
  one: a veterinary practice or group
  field: veterinary care
  near: [pet-care]
  names: [veterinary practices, veterinary, vet practice, vet clinic, veterinary clinic, veterinary services, animal hospital, veterinary hospital, vet surgery, animal health, vet, vet group, vet hospital, animal clinic, veterinary group]
  cues: [veterinary, vets, animal hospital, animal clinic, pet hospital, pet clinic, veterinary hospital, veterinary clinic, vet clinic, animal medical center, equine hospital, veterinary surgery, tierarzt, tierklinik, veterinaria, veterinaire, clinica veterinaria, dierenkliniek]
  hints: [animal, paws, pet]
  terms: [spay, neuter, pet vaccination, companion animal, small animal, large animal, flea and tick, herd health, microchipping, pet health, pet surgery, pet dental, wellness exam, emergency vet, exotic pets, farm vet, equine vet, heartworm, deworming, parasite control, rabies, pet euthanasia, veterinary medicine, veterinary diagnostics, animal vaccine, pet wellness plan, referral hospital, mixed practice, feline, canine, pet owners, pet medication, televet, mobile vet, animal welfare, veterinary imaging, prescription diet, livestock health, sick pets, pet patients]
  buyers: [veterinarian, practice-manager]

- id: public-health
  name: Public health
  parent: healthcare
  one: a public health body
  field: public health
  near: [government, aid-agencies]
  names: [public health, health department, public health agency, global health, health ministry, health authority, health agency, county health department, department of health]
  cues: [public health, health department, department of health, ministry of health, health authority, disease control, integrated care board, gesundheitsamt, ministerio de salud, global health]
  terms: [epidemiology, immunization, outbreak, disease surveillance, health equity, contact tracing, malaria, hiv, maternal health, health promotion, tuberculosis, vaccination campaign, pandemic preparedness, infectious disease, communicable disease, noncommunicable disease, health disparities, health inequalities, community health worker, smoking cessation, tobacco control, harm reduction, overdose prevention, screening program, health protection, health policy, health systems strengthening, universal health coverage, antimicrobial resistance, child mortality, malnutrition, family planning, vector control, wastewater surveillance, biosecurity, health education, disease prevention, one health, polio, needle exchange]
  buyers: [policy-maker, procurement]

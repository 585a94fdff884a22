# Therapists, technologists and other allied health professions.
- id: physiotherapist
  name: Physiotherapist
  plural: physiotherapists
  near: [occupational-therapist, chiropractor, athletic-trainer, sports-physician]
  titles: [physiotherapist, physical therapist, physio, dpt, doctor of physical therapy, physical therapist assistant, sports physio, sports physiotherapist, kinésithérapeute, fysiotherapeut, fisioterapeuta, fisioterapista, physiotherapeut, physiotherapeutin, kiné, msk practitioner, first contact practitioner]
  areas: [physiotherapy, physical therapy, rehabilitation services, rehab services]
  at:
    - { industries: [hospitals, clinics, senior-care, home-care], titles: [pt, pta, rehabilitation, rehab, therapy services] }
    - { industries: [physiotherapy], titles: [owner, clinic director, therapist] }
  industries: [physiotherapy]
  duty: restore movement after injury or illness
  leads: run therapy teams and choose their equipment
  terms: [rehabilitation, musculoskeletal, manual therapy, back pain, exercise prescription, injury recovery, msk, dry needling, gait training, post op rehab, pelvic floor, neuro rehab, frozen shoulder, sports injury, knee pain, hydrotherapy, mcsp, range of motion, vestibular rehab]
  buys: [rehabilitation equipment, home exercise software, treatment tables, clinic software]

- id: occupational-therapist
  name: Occupational therapist
  plural: occupational therapists
  near: [physiotherapist, speech-therapist]
  titles: [occupational therapist, occupational therapy assistant, hand therapist, otr l, ergotherapeut, ergothérapeute, terapeuta ocupacional, ergotherapeutin]
  areas: [occupational therapy]
  at:
    - { industries: [healthcare, schools], titles: [ot, cota] }
  duty: help people regain everyday skills
  terms: [daily living, home adaptation, assistive technology, sensory integration, fine motor, adl, splinting, hand therapy, wheelchair seating, reablement, sensory processing, functional capacity, adaptive equipment, vocational rehabilitation, dyspraxia, grab rail, handwriting difficulty, equipment prescription]
  buys: [mobility aids, adaptive equipment]

- id: speech-therapist
  name: Speech therapist
  plural: speech therapists
  near: [audiologist, occupational-therapist]
  titles: [speech therapist, speech and language therapist, speech language pathologist, speech pathologist, speech language therapist, slp, logopedist, orthophoniste, logopeda, logopäde, logopädin, logopedista, fonoaudiólogo]
  areas: [speech therapy, speech and language therapy, speech pathology]
  duty: treat speech, language and swallowing problems
  terms: [dysphagia, aphasia, stammer, stutter, speech delay, aac, swallowing, apraxia, articulation disorder, language delay, voice therapy, ccc slp, late talker, lisp therapy, dysarthria, videofluoroscopy, feeding therapy, speech sound, communication aid]
  buys: [aac devices, speech therapy apps]

- id: audiologist
  name: Audiologist
  plural: audiologists
  near: [ent-surgeon]
  titles: [audiologist, hearing aid dispenser, hearing instrument specialist, hearing aid specialist, hörakustiker, audioprothésiste, audicien]
  areas: [audiology, hearing care]
  duty: test hearing and fit hearing aids
  terms: [hearing loss, hearing aid, tinnitus, audiometry, vestibular, hearing test, audiogram, cochlear implant, tympanometry, real ear measurement, ear wax, microsuction, newborn hearing, hard of hearing, auditory processing, hyperacusis, earmould, hearing screening]
  buys: [hearing aids, audiometers]

- id: optometrist
  name: Optometrist
  plural: optometrists
  near: [ophthalmologist]
  titles: [optometrist, optician, dispensing optician, ophthalmic optician, orthoptist, doctor of optometry, optical assistant, optometrista, augenoptiker, opticien, optom]
  areas: [optometry, eye care]
  at:
    - { industries: [optometry], titles: [owner, od, partner] }
  industries: [optometry]
  duty: test eyes and supply glasses and lenses
  terms: [eye exam, contact lens, refraction, myopia, spectacles, eye test, sight test, dry eye, varifocal, low vision, vision therapy, slit lamp, retinal imaging, astigmatism, prescription glasses, ortho k, lazy eye, visual field]
  buys: [frames, lenses, eye testing equipment]

- id: dietitian
  name: Dietitian
  plural: dietitians
  near: [endocrinologist]
  titles: [dietitian, dietician, nutritionist, registered dietitian, rdn, nutritional therapist, sports nutritionist, nutrition coach, diabetes educator, nutricionista, diététicienne, diététicien, ernährungsberaterin, diëtist, nutrizionista]
  areas: [dietetics, nutrition, clinical nutrition]
  duty: plan diets that prevent and treat illness
  terms: [meal plan, weight management, nutrition advice, enteral feeding, food intolerance, medical nutrition therapy, fodmap, tube feeding, malnutrition, renal diet, carb counting, eating disorder, gut health, coeliac, parenteral nutrition, dietary assessment, sports nutrition, healthy eating]
  buys: [nutritional supplements]

- id: radiographer
  name: Radiographer
  plural: radiographers
  near: [radiologist]
  titles: [radiographer, radiologic technologist, radiology technologist, radiology technician, rad tech, x ray technician, x ray tech, mri technologist, ct technologist, mammographer, sonographer, ultrasound technician, ultrasound technologist, echocardiographer, nuclear medicine technologist, radiation therapist, imaging technologist, radiology manager, mri tech, ct tech, ultrasound tech, mtra, manipulateur radio, imaging manager, radiology supervisor]
  areas: [radiography, diagnostic imaging, imaging services, radiology services]
  at:
    - { industries: [hospitals, diagnostics], titles: [imaging] }
  industries: [healthcare]
  duty: run X-ray, scanning and radiotherapy machines
  leads: run imaging departments and choose scanners
  terms: [x ray, mri, ct scan, ultrasound, radiation dose, arrt, fluoroscopy, mammogram, sonography, patient positioning, rdms, plain film, dexa, pet ct, doppler scan, c arm, echocardiogram, obstetric scan, contrast injection]
  buys: [imaging equipment, ultrasound machines, contrast media]

- id: medical-physicist
  name: Medical physicist
  plural: medical physicists
  near: [radiographer, physicist, oncologist]
  titles: [medical physicist, dosimetrist, health physicist, radiation safety officer, radiation protection adviser]
  areas: [medical physics, radiation protection]
  duty: make sure that radiation is used safely
  terms: [dosimetry, linac, treatment planning, radiation shielding, brachytherapy, imrt, vmat, proton therapy, linear accelerator, radiotherapy physics, radiation safety, stereotactic, dose calculation, dabr, sbrt, beam commissioning, radioisotope, dose audit]
  buys: [dosimetry equipment, treatment planning software]

- id: medical-laboratory-scientist
  name: Medical laboratory scientist
  plural: medical laboratory scientists
  near: [pathologist, lab-technician]
  titles: [medical laboratory scientist, medical technologist, clinical laboratory scientist, medical laboratory technician, medical lab technician, medical laboratory technologist, biomedical scientist, histotechnologist, histotechnician, cytotechnologist, mlt, embryologist]
  areas: [clinical laboratory, blood bank, laboratory medicine]
  at:
    - { industries: [hospitals, diagnostics], titles: [laboratory, lab, lab manager, laboratory manager, lab technician, laboratory director, clinical scientist] }
  industries: [diagnostics]
  duty: test patient samples for signs of disease
  leads: run clinical labs and choose their analysers
  terms: [specimen, clia, iso 15189, blood test, clinical chemistry, ascp, blood bank testing, crossmatch, urinalysis, coagulation, immunoassay, molecular diagnostics, cap inspection, point of care, ibms, gram stain, microtomy, blood film, proficiency testing]
  buys: [lab analysers, diagnostic tests, laboratory information system]

- id: paramedic
  name: Paramedic
  plural: paramedics
  near: [emergency-physician, firefighter]
  titles: [paramedic, emt, emergency medical technician, ambulance technician, ambulance officer, emergency care assistant, flight paramedic, first responder, combat medic, ambulance driver, ems chief, ems director, notfallsanitäter, rettungssanitäter, ambulancier, paramédico, first aid trainer]
  areas: [emergency medical services, ambulance operations]
  duty: give emergency care on the way to hospital
  terms: [prehospital, ambulance, cpr, life support, first aid, pre hospital, emergency call, nremt, phtls, defibrillation, cardiac arrest, advanced life support, air ambulance, medevac, event medical cover, mass casualty, extrication, 999 call, 911 call]
  buys: [ambulances, defibrillators]

- id: respiratory-therapist
  name: Respiratory therapist
  plural: respiratory therapists
  near: [pulmonologist]
  titles: [respiratory therapist, rrt, respiratory care practitioner, respiratory physiologist, sleep technologist, polysomnographer, sleep lab manager]
  areas: [respiratory therapy, respiratory care]
  at:
    - { industries: [hospitals], areas: [respiratory] }
  industries: [healthcare]
  duty: treat and monitor patients' breathing
  terms: [ventilator, oxygen therapy, spirometry, cpap, sleep study, mechanical ventilation, bipap, blood gas, nebuliser, pulmonary function, pulmonary rehab, tracheostomy care, airway clearance, ventilator weaning, polysomnography, nbrc, high flow oxygen, lung function]
  buys: [ventilators, cpap devices]

- id: surgical-technologist
  name: Surgical technologist
  plural: surgical technologists
  near: [theatre-nurse]
  titles: [surgical technologist, surgical tech, surgical technician, scrub tech, operating department practitioner, odp, surgical first assistant, anaesthetic technician, anesthesia technician, perfusionist, sterile processing technician, operation theatre technician]
  areas: [sterile processing, sterile services]
  industries: [hospitals]
  duty: prepare and run equipment during operations
  terms: [sterilisation, instrument tray, aseptic technique, autoclave, cardiopulmonary bypass, sterile field, scrubbing in, surgical instrument, cssd, crcst, case cart, instrument reprocessing, surgical count, heart lung machine, anaesthetic machine, endoscope reprocessing, patient draping, instrument decontamination]
  buys: [sterilisers, instrument tracking]

- id: podiatrist
  name: Podiatrist
  plural: podiatrists
  near: [orthotist, orthopaedic-surgeon]
  titles: [podiatrist, chiropodist, foot doctor, podiatric surgeon, podologue, podólogo]
  areas: [podiatry]
  duty: treat problems of the feet and ankles
  terms: [foot care, diabetic foot, bunion, plantar fasciitis, gait analysis, ingrown toenail, heel pain, verruca, foot ulcer, insole, nail surgery, foot pain, flat feet, callus, fungal nail, dpm, hammertoe, custom orthotics]
  buys: [orthotics, podiatry supplies]

- id: orthotist
  name: Orthotist
  plural: orthotists
  near: [podiatrist, physiotherapist]
  titles: [orthotist, prosthetist, prosthetist orthotist, pedorthist]
  areas: [orthotics, prosthetics]
  duty: make and fit braces and artificial limbs
  terms: [prosthesis, amputee, orthosis, socket fitting, artificial limb, prosthetic limb, afo, limb loss, myoelectric, scoliosis brace, cranial helmet, residual limb, microprocessor knee, custom orthotics, orthopaedic footwear, transtibial, bionic hand, orthotic bracing]

- id: chiropractor
  name: Chiropractor
  plural: chiropractors
  near: [physiotherapist]
  titles: [chiropractor, osteopath, doctor of chiropractic, chiropractic physician, ostéopathe, osteópata, quiropráctico]
  areas: [chiropractic, osteopathy]
  duty: treat back and joint pain by hand
  terms: [spinal manipulation, back pain, neck pain, sciatica, spinal adjustment, subluxation, whiplash, slipped disc, spinal decompression, bad back, joint mobilisation, cranial osteopathy, activator method, pinched nerve, herniated disc, gonstead, spinal alignment, posture correction]
  buys: [treatment tables, clinic software]

- id: complementary-therapist
  name: Complementary therapist
  plural: complementary therapists
  near: [massage-therapist]
  titles: [complementary therapist, acupuncturist, naturopath, naturopathic doctor, homeopath, herbalist, reflexologist, ayurvedic doctor, ayurvedic practitioner, reiki practitioner, holistic therapist, tcm practitioner, heilpraktiker, heilpraktikerin, naturopathe, energy healer]
  duty: offer traditional and holistic treatments
  terms: [acupuncture, herbal medicine, ayurveda, chinese medicine, holistic health, homeopathy, naturopathy, reflexology, reiki, moxibustion, cupping therapy, functional medicine, energy healing, sound healing, alternative medicine, natural remedy, panchakarma, shiatsu]

- id: genetic-counsellor
  name: Genetic counsellor
  plural: genetic counsellors
  near: [geneticist]
  titles: [genetic counsellor, genetic counselor, genomic counsellor]
  areas: [genetic counselling, genetic counseling]
  duty: explain inherited risks and genetic tests
  terms: [genetic testing, hereditary cancer, carrier screening, brca, prenatal screening, pedigree analysis, lynch syndrome, nipt, inherited condition, genetic risk, variant interpretation, cascade testing, predictive testing, exome, chromosomal abnormality, huntington, preimplantation testing, hereditary disease]

- id: cardiac-physiologist
  name: Cardiac physiologist
  plural: cardiac physiologists
  near: [cardiologist, radiographer]
  titles: [cardiac physiologist, cardiovascular technologist, ekg technician, ecg technician, cath lab technologist, cardiac technician, monitor technician]
  industries: [healthcare]
  duty: run heart tests and check pacemakers
  terms: [holter, ekg, exercise tolerance test, pacemaker check, echocardiogram, cath lab, tilt test, ambulatory blood pressure, rcis, device clinic, cardiac monitoring, rhythm strip, stress echo, loop recorder, ecg, cardiac rehab, 12 lead, event monitor]

# Therapists, technologists and other allied health professions.
- id: physiotherapist
  name: Physiotherapist
  plural: physiotherapists
  near: [occupational-therapist, chiropractor]
  titles: [physiotherapist, physical therapist, physio, dpt, doctor of physical therapy, physical therapist assistant, sports physio, sports physiotherapist, kinésithérapeute, fysiotherapeut]
  areas: [physiotherapy, physical therapy]
  at:
    - { industries: [hospitals, clinics, senior-care, home-care], titles: [pt, pta, rehabilitation, rehab, therapy services] }
    - { industries: [physiotherapy], titles: [owner, clinic director, therapist] }
  duty: restore movement after injury or illness
  leads: run therapy teams and choose their equipment
  terms: [rehabilitation, musculoskeletal, manual therapy, back pain, exercise prescription, injury recovery]
  buys: [rehabilitation equipment, home exercise software]

- id: occupational-therapist
  name: Occupational therapist
  plural: occupational therapists
  near: [physiotherapist]
  titles: [occupational therapist, occupational therapy assistant, hand therapist, otr l, ergotherapeut]
  areas: [occupational therapy]
  at:
    - { industries: [healthcare, schools], titles: [ot, cota] }
  duty: help people regain everyday skills
  terms: [daily living, home adaptation, assistive technology, sensory integration, fine motor]

- id: speech-therapist
  name: Speech therapist
  plural: speech therapists
  near: [audiologist]
  titles: [speech therapist, speech and language therapist, speech language pathologist, speech pathologist, speech language therapist, slp, logopedist]
  areas: [speech therapy, speech and language therapy, speech pathology]
  duty: treat speech, language and swallowing problems
  terms: [dysphagia, aphasia, stammer, stutter, speech delay, aac]

- id: audiologist
  name: Audiologist
  plural: audiologists
  near: [ent-surgeon]
  titles: [audiologist, hearing aid dispenser, hearing instrument specialist, hearing aid specialist]
  areas: [audiology]
  duty: test hearing and fit hearing aids
  terms: [hearing loss, hearing aid, tinnitus, audiometry, vestibular]

- id: optometrist
  name: Optometrist
  plural: optometrists
  near: [ophthalmologist]
  titles: [optometrist, optician, dispensing optician, ophthalmic optician, orthoptist, doctor of optometry, optical assistant]
  areas: [optometry]
  at:
    - { industries: [optometry], titles: [owner, od, partner] }
  industries: [optometry]
  duty: test eyes and supply glasses and lenses
  terms: [eye exam, contact lens, refraction, myopia, spectacles]
  buys: [frames, lenses, eye testing equipment]

- id: dietitian
  name: Dietitian
  plural: dietitians
  near: [endocrinologist]
  titles: [dietitian, dietician, nutritionist, registered dietitian, rdn, nutritional therapist, sports nutritionist, nutrition coach, diabetes educator]
  areas: [dietetics, nutrition, clinical nutrition]
  duty: plan diets that prevent and treat illness
  terms: [meal plan, weight management, nutrition advice, enteral feeding, food intolerance]

- id: radiographer
  name: Radiographer
  plural: radiographers
  near: [radiologist]
  titles: [radiographer, radiologic technologist, radiology technologist, radiology technician, rad tech, x ray technician, x ray tech, mri technologist, ct technologist, mammographer, sonographer, ultrasound technician, ultrasound technologist, echocardiographer, nuclear medicine technologist, radiation therapist, imaging technologist, radiology manager]
  areas: [radiography, diagnostic imaging, imaging services]
  at:
    - { industries: [hospitals, diagnostics], titles: [imaging] }
  industries: [healthcare]
  duty: run X-ray, scanning and radiotherapy machines
  leads: run imaging departments and choose scanners
  terms: [x ray, mri, ct scan, ultrasound, radiation dose, arrt]
  buys: [imaging equipment, ultrasound machines, contrast media]

- id: medical-physicist
  name: Medical physicist
  plural: medical physicists
  near: [radiographer, physicist]
  titles: [medical physicist, dosimetrist, health physicist, radiation safety officer, radiation protection adviser]
  areas: [medical physics, radiation protection]
  duty: make sure that radiation is used safely
  terms: [dosimetry, linac, treatment planning, radiation shielding, brachytherapy]

- id: medical-laboratory-scientist
  name: Medical laboratory scientist
  plural: medical laboratory scientists
  near: [pathologist, lab-technician]
  titles: [medical laboratory scientist, medical technologist, clinical laboratory scientist, medical laboratory technician, medical lab technician, medical laboratory technologist, biomedical scientist, histotechnologist, histotechnician, cytotechnologist, mlt, embryologist]
  areas: [clinical laboratory, blood bank, laboratory medicine]
  at:
    - { industries: [hospitals, diagnostics], titles: [laboratory, lab, lab manager, laboratory manager, lab technician, laboratory director, clinical scientist] }
  duty: test patient samples for signs of disease
  leads: run clinical labs and choose their analysers
  terms: [specimen, clia, iso 15189, blood test, clinical chemistry, ascp]
  buys: [lab analysers, diagnostic tests, laboratory information system]

- id: paramedic
  name: Paramedic
  plural: paramedics
  near: [emergency-physician, firefighter]
  titles: [paramedic, emt, emergency medical technician, ambulance technician, ambulance officer, emergency care assistant, flight paramedic, first responder, combat medic, ambulance driver, ems chief, ems director]
  areas: [emergency medical services, ambulance operations]
  duty: give emergency care on the way to hospital
  terms: [prehospital, ambulance, cpr, life support, first aid]

- id: respiratory-therapist
  name: Respiratory therapist
  plural: respiratory therapists
  near: [pulmonologist]
  titles: [respiratory therapist, rrt, respiratory care practitioner, respiratory physiologist, sleep technologist, polysomnographer]
  areas: [respiratory therapy, respiratory care]
  industries: [healthcare]
  duty: treat and monitor patients' breathing
  terms: [ventilator, oxygen therapy, spirometry, cpap, sleep study]

- id: surgical-technologist
  name: Surgical technologist
  plural: surgical technologists
  near: [theatre-nurse]
  titles: [surgical technologist, surgical tech, surgical technician, scrub tech, operating department practitioner, odp, surgical first assistant, anaesthetic technician, anesthesia technician, perfusionist, sterile processing technician, operation theatre technician]
  areas: [sterile processing, sterile services]
  industries: [hospitals]
  duty: prepare and run equipment during operations
  terms: [sterilisation, instrument tray, aseptic technique, autoclave, cardiopulmonary bypass]

- id: podiatrist
  name: Podiatrist
  plural: podiatrists
  near: [orthotist]
  titles: [podiatrist, chiropodist, foot doctor, podiatric surgeon]
  areas: [podiatry]
  duty: treat problems of the feet and ankles
  terms: [foot care, diabetic foot, bunion, plantar fasciitis, gait analysis]

- id: orthotist
  name: Orthotist
  plural: orthotists
  near: [podiatrist, physiotherapist]
  titles: [orthotist, prosthetist, prosthetist orthotist, pedorthist]
  areas: [orthotics, prosthetics]
  duty: make and fit braces and artificial limbs
  terms: [prosthesis, amputee, orthosis, socket fitting, bracing]

- id: chiropractor
  name: Chiropractor
  plural: chiropractors
  near: [physiotherapist]
  titles: [chiropractor, osteopath, doctor of chiropractic, chiropractic physician]
  areas: [chiropractic, osteopathy]
  duty: treat back and joint pain by hand
  terms: [spinal manipulation, back pain, neck pain, posture, sciatica]

- id: complementary-therapist
  name: Complementary therapist
  plural: complementary therapists
  near: [massage-therapist]
  titles: [complementary therapist, acupuncturist, naturopath, naturopathic doctor, homeopath, herbalist, reflexologist, ayurvedic doctor, ayurvedic practitioner, reiki practitioner, holistic therapist, tcm practitioner]
  duty: offer traditional and holistic treatments
  terms: [acupuncture, herbal medicine, ayurveda, chinese medicine, holistic health]

- id: genetic-counsellor
  name: Genetic counsellor
  plural: genetic counsellors
  near: [geneticist]
  titles: [genetic counsellor, genetic counselor, genomic counsellor]
  areas: [genetic counselling, genetic counseling]
  duty: explain inherited risks and genetic tests
  terms: [genetic testing, hereditary cancer, carrier screening, brca, prenatal screening]

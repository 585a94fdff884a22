# Mental health, social work and personal care.
- id: psychiatrist
  name: Psychiatrist
  plural: psychiatrists
  is: doctor
  near: [psychologist, therapist, mental-health-nurse]
  titles: [psychiatrist, child psychiatrist, consultant psychiatrist, forensic psychiatrist, addiction psychiatrist, neuropsychiatrist, psiquiatra, psychiatre, psichiatra]
  areas: [psychiatry, addiction medicine]
  industries: [mental-health]
  duty: diagnose mental illness and prescribe for it
  terms: [psychopharmacology, bipolar, schizophrenia, depression, adhd, psychosis, antidepressant, antipsychotic, medication management, ssri, lithium therapy, mrcpsych, mood disorder, severe mental illness, telepsychiatry, electroconvulsive, ketamine therapy, personality disorder, psychiatric evaluation]
  buys: [teletherapy platform]

- id: psychologist
  name: Psychologist
  plural: psychologists
  near: [therapist, psychiatrist]
  titles: [psychologist, clinical psychologist, counselling psychologist, counseling psychologist, neuropsychologist, forensic psychologist, child psychologist, educational psychologist, school psychologist, sport psychologist, health psychologist, psyd, psicólogo, psicóloga, psychologue, psychologe, psychologin, psycholoog]
  areas: [psychology, psychological services]
  industries: [mental-health]
  duty: assess and treat how people think and feel
  terms: [psychological assessment, cbt, autism assessment, cognitive testing, anxiety, trauma, psychometric testing, neuropsychological, wisc, adhd assessment, dclinpsy, ptsd, ocd, dbt, schema therapy, psychoeducational, case formulation, phobia, ados]
  buys: [psychological tests, therapy notes software]

- id: therapist
  name: Therapist
  plural: therapists
  near: [psychologist, social-worker, psychiatrist]
  titles: [therapist, psychotherapist, counsellor, counselor, mental health counselor, mental health therapist, mental health professional, mental health practitioner, licensed professional counselor, lpc, lmhc, lmft, marriage and family therapist, family therapist, couples therapist, cbt therapist, psychoanalyst, art therapist, music therapist, play therapist, hypnotherapist, psychological wellbeing practitioner, behavioral health clinician, psicoterapeuta, psychothérapeute, psychotherapeutin, psychotherapeut, lcpc, lpcc, amft]
  areas: [psychotherapy, counselling, counseling, behavioral health]
  at:
    - { industries: [mental-health], titles: [clinician, clinical director, clinical supervisor, practitioner] }
  industries: [mental-health]
  duty: help people through talking therapy
  leads: supervise therapists and shape their services
  terms: [talking therapy, cbt, emdr, anxiety, depression, grief, couples therapy, psychodynamic, person centred therapy, bacp, ukcp, trauma therapy, dbt, marriage counselling, somatic therapy, panic attack, group therapy, internal family systems, bereavement, ptsd, teletherapy]
  buys: [teletherapy platform, therapy notes software]

- id: addiction-counsellor
  name: Addiction counsellor
  plural: addiction counsellors
  is: therapist
  near: [social-worker]
  titles: [addiction counsellor, addiction counselor, substance abuse counselor, substance misuse worker, drug and alcohol worker, recovery worker, recovery coach, peer support specialist, peer support worker, cadc]
  areas: [addiction services, substance misuse]
  duty: help people recover from addiction
  terms: [addiction, relapse prevention, harm reduction, detox, substance use, 12 step, motivational interviewing, sober living, alcoholism, opioid, methadone, naloxone, sobriety, drug rehab, dual diagnosis, intensive outpatient, gambling addiction, suboxone]

- id: behaviour-analyst
  name: Behaviour analyst
  plural: behaviour analysts
  near: [psychologist, special-education-teacher]
  titles: [behaviour analyst, bcba, board certified behavior analyst, behavior technician, rbt, aba therapist, behaviour support practitioner, behavior therapist]
  areas: [applied behavior analysis]
  duty: teach new skills through behavioural therapy
  terms: [aba, autism, positive behaviour support, functional assessment, discrete trial, vb mapp, behavior intervention plan, challenging behaviour, functional behavior assessment, verbal behavior, ablls, token economy, natural environment teaching, bacb, social skills group, parent training, pecs, early intervention services]
  buys: [aba software]

- id: social-worker
  name: Social worker
  plural: social workers
  near: [case-manager, therapist, youth-worker]
  titles: [social worker, clinical social worker, lcsw, lmsw, licsw, msw, medical social worker, child protection officer, child welfare specialist, safeguarding officer, adoption worker, family support worker, sozialarbeiter, trabajadora social, trabajador social, assistante sociale, assistente social, assistente sociale, sozialarbeiterin, sozialpädagoge, maatschappelijk werker]
  areas: [social work, social services, children's services, adult social care, child protection, safeguarding, child welfare, human services, family services]
  duty: protect and support vulnerable people
  leads: run social services and commission care
  terms: [safeguarding, foster care, care assessment, looked after children, domestic abuse, child in need, care leaver, family reunification, kinship care, mental capacity, care act, psychosocial assessment, vulnerable adult, child abuse, fostering, permanency planning, home study, early help, child adoption]
  buys: [social care software, care placements]

- id: case-manager
  name: Case manager
  plural: case managers
  near: [social-worker, nurse]
  titles: [case manager, caseworker, case worker, care coordinator, care navigator, patient navigator, discharge planner, discharge coordinator, nurse case manager, support coordinator, social prescriber, patient advocate]
  areas: [case management, care coordination, utilization management, utilization review]
  duty: arrange the services that each client needs
  terms: [discharge planning, care transition, needs assessment, caseload, ndis, interqual, care navigation, medical necessity, concurrent review, post acute placement, social prescribing, service coordination, medicaid waiver, community resources, transitions of care, continuing healthcare, support plan, wraparound services]

- id: youth-worker
  name: Youth worker
  plural: youth workers
  near: [social-worker, teacher]
  titles: [youth worker, youth leader, youth mentor, youth development worker, youth counselor, community worker, outreach worker, camp counselor, camp director]
  areas: [youth work, youth services, youth development, youth programs]
  duty: support young people and their communities
  terms: [at risk youth, youth club, after school, street outreach, summer camp, teenager, detached work, neet, youth mentoring, youth voice, gang prevention, duke of edinburgh, youth centre, holiday club, disadvantaged youth, youth engagement, teen program, work with teenagers]

- id: care-worker
  name: Care worker
  plural: care workers
  near: [healthcare-assistant]
  titles: [care worker, carer, caregiver, care giver, care assistant, home health aide, home care aide, personal care aide, personal care assistant, personal support worker, support worker, direct support professional, disability support worker, aged care worker, live in carer, domiciliary carer, aide soignante, altenpfleger, altenpflegerin, auxiliaire de vie, cuidadora, badante, verzorgende]
  at:
    - { industries: [senior-care], titles: [med tech, medication aide, medication technician, resident assistant] }
  duty: help older and disabled people with daily life
  terms: [personal care, dementia care, respite, companionship, moving and handling, domiciliary care, live in care, hoisting, care certificate, medication prompt, elderly parent, home help, supported living, bathing and dressing, learning disability, care visit, waking night, daily living]

- id: care-manager
  name: Care home manager
  plural: care home managers
  near: [hospital-administrator, nurse-manager]
  titles: [care home manager, care manager, registered manager, nursing home administrator, nursing home manager, lnha, assisted living director, assisted living administrator, aged care manager, home care manager, domiciliary care manager, residential care manager, care home owner, care home operator, director of care, retirement village manager, supported living manager, directeur d'ehpad, heimleiter, heimleiterin, einrichtungsleitung]
  areas: [resident care, memory care]
  at:
    - { industries: [senior-care], titles: [administrator, executive director, general manager, home manager, manager, deputy manager, facility manager, owner, regional director, regional manager] }
    - { industries: [home-care], titles: [administrator, branch manager, agency director, owner] }
  industries: [senior-care]
  duty: run care services and answer for their quality
  leads: set care budgets and choose suppliers
  terms: [cqc, elder care, residential care, care inspection, skilled nursing, assisted living, care home, state survey, resident occupancy, care rota, dols, pdpm, mds assessment, nursing home, long term care, safeguarding referral, resident admission, care package, resident move in]
  buys: [care planning software, fall detection, care staffing, emar, care equipment, nurse call system, incontinence products, food supplies, laundry services]

- id: activities-coordinator
  name: Activities coordinator
  plural: activities coordinators
  near: [care-worker, occupational-therapist]
  titles: [activities coordinator, activities director, recreation therapist, recreational therapist, diversional therapist, child life specialist]
  areas: [life enrichment, therapeutic recreation]
  at:
    - { industries: [senior-care], titles: [activities, lifestyle, wellbeing] }
  duty: plan activities for residents and patients
  terms: [reminiscence, resident engagement, activity programme, social isolation, group outing, ctrs, chair exercise, activity calendar, sensory activity, bingo, intergenerational, pet therapy, sing along, dementia friendly, leisure education, resident outing, cognitive stimulation, therapeutic play]
  buys: [resident entertainment, activity supplies]

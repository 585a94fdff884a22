# Armed forces, police, fire, prisons and security.
- id: military-officer
  name: Military officer
  plural: military officers
  near: [soldier, intelligence-officer]
  titles: [military officer, army officer, naval officer, navy officer, air force officer, marine officer, commissioned officer, colonel, lieutenant colonel, lt col, brigadier, brigadier general, major general, lieutenant general, admiral, wing commander, squadron leader, group captain, flight lieutenant, air commodore, lieutenant commander, commanding officer, platoon leader, platoon commander, company commander, battalion commander, surface warfare officer, defence attache, offizier, officier, army captain, army major, navy commander]
  at:
    - { industries: [military], titles: [captain, major, lieutenant, commander, general, officer, executive officer, xo, ensign, commodore, staff officer, operations officer] }
  industries: [military]
  duty: command units and plan operations
  leads: command large units and set their requirements
  terms: [military command, operational planning, nato, joint operations, military doctrine, platoon, battalion, brigade, staff college, sandhurst, west point, combat deployment, mission planning, troop leadership, force readiness, rotc, peacekeeping, warship]
  buys: [defence equipment, military training systems]

- id: soldier
  name: Soldier
  plural: soldiers
  near: [military-officer]
  titles: [soldier, infantryman, airman, service member, serviceman, non commissioned officer, nco, staff sergeant, sergeant major, master sergeant, gunnery sergeant, corporal, petty officer, chief petty officer, warrant officer, reservist, paratrooper, navy seal, royal marine, military veteran, army veteran, combat engineer, army vet, navy vet, combat vet, combat veteran, navy veteran, marine veteran, air force veteran, usmc veteran, soldat, soldado, green beret, army ranger]
  at:
    - { industries: [military], titles: [sergeant, private, specialist, marine, sailor, gunner, operator, crew chief] }
  industries: [military]
  duty: serve in the ranks of the armed forces
  terms: [infantry, active duty, military service, basic training, squad leader, combat tour, marksmanship, special forces, national guard, artillery, gi bill, military transition, armed forces, army reserve, combat operations, enlisted service, recruit training, airborne infantry]

- id: intelligence-officer
  name: Intelligence officer
  plural: intelligence officers
  near: [military-officer, detective]
  titles: [intelligence officer, all source analyst, military intelligence analyst, counterintelligence agent, crime analyst, imagery analyst, osint analyst]
  areas: [military intelligence, counterintelligence, counter terrorism, counterterrorism]
  at:
    - { industries: [military, police, national-government, defence], titles: [intelligence, intelligence analyst] }
  duty: gather and assess information on threats
  terms: [osint, humint, sigint, threat assessment, security clearance, geoint, ts sci, all source, intelligence collection, link analysis, intelligence briefing, counter espionage, isr, national security, analyst's notebook, polygraph, source handling, intelligence cycle]

- id: police-officer
  name: Police officer
  plural: police officers
  near: [detective, police-chief]
  titles: [police officer, policeman, policewoman, constable, police constable, patrol officer, police sergeant, police inspector, police lieutenant, sub inspector, deputy sheriff, sheriff's deputy, state trooper, law enforcement officer, pcso, garda, gendarme, polizist, polizistin, policier, policía, poliziotto, politieagent, carabiniere, guardia civil]
  areas: [law enforcement, policing]
  at:
    - { industries: [police], titles: [officer, sergeant, inspector, lieutenant, deputy, trooper, corporal, pc] }
  industries: [police]
  duty: patrol, answer calls and enforce the law
  terms: [patrol, community policing, public order, crime prevention, traffic stop, response policing, neighbourhood policing, swat, k9, field training officer, stop and search, dui enforcement, roads policing, incident response unit, police academy, domestic call, firearms unit, making arrests]

- id: police-chief
  name: Police chief
  plural: police chiefs
  is: police-officer
  near: [detective]
  titles: [police chief, police superintendent, superintendent of police, chief superintendent, police captain, police commander, assistant chief constable, deputy chief constable, deputy commissioner of police, inspector general of police, undersheriff, ips officer]
  heads: [chief of police, chief constable, police commissioner, commissioner of police, sheriff, director general of police]
  at:
    - { industries: [police], titles: [chief, deputy chief, assistant chief, superintendent, commander, captain, commissioner, chief inspector] }
  industries: [police]
  duty: command police officers and set their priorities
  leads: own policing budgets and approve equipment
  terms: [police command, public safety, crime reduction, police reform, use of force, compstat, calea, consent decree, gold commander, sworn officers, officer wellness, internal affairs, policing strategy, police budget, precinct, crime strategy, police recruitment, police oversight]
  buys: [body cameras, police vehicles, records management system, evidence software]

- id: detective
  name: Detective
  plural: detectives
  near: [police-officer, forensic-scientist]
  titles: [detective, detective sergeant, detective inspector, detective constable, detective chief inspector, criminal investigator, special agent, fbi agent, private investigator, private detective]
  areas: [criminal investigation]
  at:
    - { industries: [police], titles: [investigator, investigations, dci, agent] }
  duty: investigate cases and gather evidence
  terms: [homicide, witness interview, organised crime, missing person, cold case, major crime, undercover, narcotics, search warrant, skip tracing, background investigation, informant, suspect interview, cid, asset tracing, infidelity, covert surveillance, covert policing]

- id: firefighter
  name: Firefighter
  plural: firefighters
  near: [fire-chief, paramedic]
  titles: [firefighter, fire fighter, fireman, fire captain, fire lieutenant, wildland firefighter, fire officer, fire inspector, smokejumper, pompier, feuerwehrmann, bombero, bombeiro, vigile del fuoco, brandweerman]
  at:
    - { industries: [fire-rescue], titles: [captain, lieutenant, engineer, watch manager, crew manager, driver] }
  industries: [fire-rescue]
  duty: fight fires and rescue people
  terms: [fire suppression, breathing apparatus, hazmat, wildfire, technical rescue, structure fire, extrication, ladder truck, engine company, scba, swift water, search and rescue, pump operator, home fire safety, fireground, rope rescue, fire academy, hotshot crew]

- id: fire-chief
  name: Fire chief
  plural: fire chiefs
  is: firefighter
  near: [emergency-manager]
  titles: [fire chief, battalion chief, deputy fire chief, assistant fire chief, fire marshal]
  heads: [chief fire officer, fire commissioner]
  at:
    - { industries: [fire-rescue], titles: [chief, deputy chief, assistant chief, division chief, station manager, group manager, area manager, station commander] }
  industries: [fire-rescue]
  duty: command fire crews and major incidents
  leads: own fire service budgets and approve equipment
  terms: [incident command, fire prevention, fire station, mutual aid, fire code, fire department, community risk reduction, fire apparatus, iso rating, fire service, turnout time, nfpa 1710, fire district, volunteer firefighters, wildland urban interface, fire cover, fire investigation, safer grant]
  buys: [fire engines, turnout gear, breathing apparatus, dispatch software]

- id: emergency-manager
  name: Emergency manager
  plural: emergency managers
  near: [fire-chief, security-manager, business-continuity]
  titles: [emergency manager, emergency planner, emergency planning officer, emergency dispatcher, 911 dispatcher, public safety telecommunicator]
  areas: [emergency management, emergency planning, emergency preparedness, disaster management, civil protection, disaster risk reduction]
  at:
    - { industries: [police, fire-rescue], titles: [dispatcher, call handler] }
  duty: plan for emergencies and coordinate the response
  terms: [disaster response, evacuation, fema, incident command, emergency operations centre, nims, hazard mitigation, eoc, hseep, continuity of operations, disaster recovery grant, flood response, resilience forum, mass casualty, hurricane preparedness, public warning, emergency shelter, civil contingencies]
  buys: [mass notification, emergency supplies]

- id: prison-officer
  name: Prison officer
  plural: prison officers
  near: [police-officer, probation-officer]
  titles: [prison officer, correctional officer, corrections officer, detention officer, custody officer, prison guard, prison governor, prison warden, jailer]
  areas: [corrections]
  at:
    - { industries: [prisons], titles: [officer, warden, governor, superintendent, custodial manager, deputy warden] }
  industries: [prisons]
  duty: keep prisons secure and prisoners safe
  terms: [inmate, prison regime, contraband, cell search, prisoner, prison wing, segregation unit, inmate transport, control and restraint, jail, prea, offender supervision, incarcerated, remand, cell block, prison security, custody suite, cell extraction]

- id: probation-officer
  name: Probation officer
  plural: probation officers
  near: [social-worker, prison-officer]
  titles: [probation officer, parole officer, offender manager, youth justice worker, community corrections officer]
  areas: [probation, youth justice]
  duty: supervise offenders in the community
  terms: [parole, reoffending, pre sentence report, reentry, resettlement, recidivism, community supervision, electronic monitoring, mappa, oasys, restorative justice, ex offender, licence conditions, community service order, pretrial, juvenile justice, drug court, offender rehabilitation]

- id: border-officer
  name: Border officer
  plural: border officers
  near: [police-officer, customs-broker]
  titles: [border officer, customs officer, border patrol agent, border force officer, immigration officer, customs inspector, transportation security officer, coastguard officer]
  areas: [border security, border control]
  industries: [government]
  duty: check the people and goods that cross borders
  terms: [passport control, smuggling, port of entry, cargo inspection, border enforcement, cbp, secondary inspection, asylum screening, deportation, document fraud, passenger screening, interdiction, border crossing, customs seizure, admissibility, human trafficking, tsa, maritime patrol]

- id: security-guard
  name: Security guard
  plural: security guards
  near: [security-manager]
  titles: [security guard, door supervisor, bouncer, bodyguard, close protection officer, executive protection agent, watchman, cctv operator, protection officer, security patrol officer, vigilante de seguridad, agent de sécurité, sicherheitsmitarbeiter, beveiliger]
  at:
    - { industries: [security-services, retail, hospitality, real-estate], titles: [security officer, security supervisor] }
    - { industries: [security-services], titles: [officer, guard] }
  duty: guard people and premises
  terms: [guarding, sia licence, site patrol, close protection, cctv monitoring, foot patrol, manned guarding, gatehouse, crowd control, door supervision, mobile patrol, guard card, bag search, alarm response, event security, vip protection, armed guard, post orders]

- id: security-manager
  name: Physical security manager
  plural: physical security managers
  near: [security-guard, facilities]
  titles: [physical security manager, guard force manager]
  areas: [physical security, corporate security, protective services, executive protection, campus safety, protective security, aviation security]
  at:
    - { industries: [security-services, hospitality, real-estate, museums, mining, ports, airports], titles: [security, security manager, security director, director of security, head of security] }
  duty: protect sites, staff and visitors
  leads: own site security and choose its contractors
  terms: [cctv, guard force, travel security, security survey, asis, cpted, gsoc, workplace violence, perimeter security, video surveillance, badge access, active shooter, protective intelligence, guard contract, visitor management, intrusion alarm, hostile vehicle, door access control]
  buys: [guarding services, cctv, access control, alarm monitoring]

# Government: public bodies at every level, and politics.
- id: government
  name: Government
  one: a public body
  field: the public sector
  names: [government, public sector, government agency, government administration, public administration, govtech, public body, public service, civic tech]
  cues: [government, gobierno, gouvernement, governo]
  hints: [authority, department, agency, commission, public, office]
  terms: [public procurement, public policy, legislation, citizen services, public tender, civil service, government contract, taxpayer, public consultation, freedom of information]
  buyers: [procurement, policy-maker, it]

- id: local-government
  name: Local government
  parent: government
  one: a local or regional government body
  field: local government
  near: [economic-development]
  names: [local government, city government, municipality, municipal government, local council, city council, local authority, county government, city hall, town council, state government, regional government, county council]
  cues: [city of, county of, town of, village of, township, borough, borough of, city council, county council, borough council, district council, town council, parish council, shire council, regional council, combined authority, municipality, municipal corporation, state of, province of, county government, public works, parks and recreation, ayuntamiento, municipalidad, prefeitura, mairie, ville de, comune di, gemeente, gemeinde, stadt, landkreis, kommune, kommun]
  hints: [county, council, city, municipal, metro]
  terms: [zoning, planning permission, building permit, council tax, public works, smart city, ordinance, parking enforcement, street lighting, resident services, pothole]
  buyers: [city-manager, procurement, policy-maker]

- id: national-government
  name: National government
  parent: government
  one: a national government body
  field: national government
  near: [regulators, politics]
  names: [national government, federal government, central government, federal agency, government department, ministry, civil service, whitehall, executive offices, legislative offices, parliament, embassy]
  cues: [ministry of, ministry for, us department, u s department, department for, cabinet office, parliament, senate, house of representatives, house of commons, house of lords, embassy, consulate, high commission, ministerio, ministere, ministero, bundesministerium, ministerie, government of, national assembly]
  hints: [department of, federal, national, bureau]
  terms: [federal budget, white paper, diplomacy, statute, appropriations, fedramp, ministerial, foreign policy, national security, spending review]
  buyers: [policy-maker, procurement]

- id: military
  name: Military
  parent: government
  one: a branch of the armed forces
  field: military service
  near: [defence]
  names: [military, armed forces, army, navy, air force, armed services, marine corps, defense department]
  cues: [army, navy, air force, marine corps, armed forces, coast guard, national guard, royal marines, defense force, space force, ministry of defence, department of defense, bundeswehr, regiment, naval]
  hints: [command, squadron]
  terms: [active duty, battalion, veteran, reservist, combat, barracks, security clearance, platoon, military deployment, enlisted]
  buyers: [procurement]

- id: police
  name: Police
  parent: government
  one: a law enforcement agency
  field: policing
  near: [courts, prisons]
  names: [police, law enforcement, police department, police force, policing, sheriffs office, public safety]
  cues: [police, sheriff, sheriffs office, constabulary, highway patrol, state patrol, polizei, policia, politie, gendarmerie, garda, bureau of investigation]
  terms: [body camera, criminal investigation, patrol, evidence management, forensics, crime prevention, "911 dispatch", custody suite, community policing, arrest]
  buyers: [procurement]

- id: fire-rescue
  name: Fire and rescue
  parent: government
  one: a fire and rescue service
  field: fire and rescue work
  near: [ambulance-services]
  names: [fire and rescue, fire department, fire service, fire brigade, fire protection district, emergency services, emergency management agency]
  cues: [fire department, fire and rescue, fire rescue, fire brigade, fire service, fire district, fire protection district, fire authority, feuerwehr, bomberos, pompiers, brandweer, emergency management]
  hints: [fire, rescue]
  terms: [firefighting, wildfire, turnout gear, fire engine, hazmat, breathing apparatus, incident command, search and rescue, fire prevention, first responder]
  buyers: [procurement]

- id: courts
  name: Courts
  parent: government
  one: a court or justice agency
  field: the justice system
  near: [law-firms]
  names: [courts, judiciary, courts of law, administration of justice, justice system, tribunal, prosecutors office]
  cues: [district court, superior court, supreme court, high court, circuit court, county court, crown court, court of appeal, magistrates, tribunal, judiciary, judicial, district attorney, public defender, attorney general, prosecution service, landgericht, amtsgericht]
  hints: [court, justice]
  terms: [docket, sentencing, jury, court hearing, prosecution, bail, appeal, court filing, access to justice, judicial review]
  buyers: [judge]

- id: prisons
  name: Prisons
  parent: government
  one: a prison or probation service
  field: prisons and probation
  near: [police, courts]
  names: [prisons, corrections, correctional institutions, correctional facility, jail, probation service]
  cues: [prison, correctional, corrections, department of corrections, penitentiary, probation, hmp, detention center, jail]
  terms: [inmate, parole, reentry, recidivism, offender management, incarceration, electronic tagging, prisoner, reoffending, commissary]
  buyers: [procurement]

- id: regulators
  name: Regulators
  parent: government
  one: a regulator or central bank
  field: regulation
  near: [national-government]
  names: [regulators, regulatory agency, regulatory body, regulatory authority, central bank, watchdog]
  cues: [regulatory authority, regulatory commission, regulatory agency, regulator, central bank, reserve bank, monetary authority, ombudsman, inspectorate, competition authority, utilities commission, banco central]
  hints: [commission, authority, board]
  terms: [rulemaking, enforcement action, supervision, licensing regime, regulatory sandbox, monetary policy, antitrust, consumer protection, consultation paper, market conduct]
  buyers: [policy-maker]

- id: international-bodies
  name: International bodies
  parent: government
  one: an intergovernmental organisation
  field: international institutions
  near: [aid-agencies]
  names: [international bodies, international organization, intergovernmental organization, multilateral, international affairs, un agency, development bank, eu institution]
  cues: [united nations, development bank, european commission, european parliament, european union, african union]
  hints: [un, international, world]
  terms: [sustainable development goals, treaty, member states, peacekeeping, technical assistance, multilateral funding, sovereign lending, global governance, summit diplomacy, human development]
  buyers: [policy-maker, procurement]

- id: economic-development
  name: Economic development
  parent: government
  one: an economic development body
  field: economic development
  near: [local-government, associations]
  names: [economic development, economic development agency, chamber of commerce, trade promotion agency, investment promotion agency, innovation agency, tourism board, international trade and development, export agency]
  cues: [economic development, chamber of commerce, development agency, development authority, enterprise partnership, trade and investment, small business development center, business improvement district, growth hub, tourism board, visitors bureau, handelskammer, camara de comercio, chambre de commerce]
  hints: [chamber, enterprise, visit]
  terms: [inward investment, trade mission, export support, business grant, site selection, enterprise zone, regeneration, tax incentive, job creation, destination marketing]

- id: politics
  name: Politics
  parent: government
  one: a political organisation
  field: politics
  near: [national-government, think-tanks]
  names: [politics, political organizations, political party, political campaign, election campaign, political consulting]
  cues: [for congress, for senate, for governor, for mayor, for president, democratic party, republican party, labor party, conservative party, liberal party, green party, democrats, republicans, political action committee]
  hints: [campaign, party, pac]
  terms: [election, canvassing, voter, ballot, constituency, get out the vote, manifesto, campaign finance, primary race, field organizing]

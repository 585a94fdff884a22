# Government: public bodies at every level, and politics.
- id: government
  name: Government
  one: a public body
  field: the public sector
  names: [government, public sector, government agency, government administration, public administration, govtech, public body, public service, civic tech, government body, public agency, public authority, gov, state agency, government and military, government organization, public assistance programs]
  cues: [government, gobierno, gouvernement, governo]
  hints: [authority, department, agency, commission, public, office]
  terms: [public procurement, public policy, legislation, citizen services, public tender, civil service, government contract, taxpayer, public consultation, freedom of information, public spending, public finance, public funds, public records, open data, digital government, e government, government procurement, government grant, framework agreement, g cloud, gsa schedule, set aside contract, public accountability, civic engagement, constituent services, elected officials, public officials, public hearing, statutory duty, welfare benefits, social security, policy implementation, intergovernmental, foia, public employees, government program, public sector reform, government funding]
  buyers: [procurement, policy-maker, it, public-procurement]

- id: local-government
  name: Local government
  parent: government
  one: a local or regional government body
  field: local government
  near: [economic-development]
  names: [local government, city government, municipality, municipal government, local council, city council, local authority, county government, city hall, town council, state government, regional government, county council, city, county, council, town, borough, municipal, township, local gov, city agency, county agency, parish council, district council, community development and urban planning, housing and community development, provincial government]
  cues: [city of, county of, town of, village of, township, borough, borough of, city council, county council, borough council, district council, town council, parish council, shire council, regional council, combined authority, municipality, municipal corporation, state of, province of, county government, public works, parks and recreation, ayuntamiento, municipalidad, prefeitura, mairie, ville de, comune di, gemeente, gemeinde, stadt, landkreis, kommune, kommun]
  hints: [county, council, city, municipal, metro]
  terms: [zoning, planning permission, building permit, council tax, public works, smart city, ordinance, parking enforcement, street lighting, resident services, pothole, city planning, local plan, comprehensive plan, land use, code enforcement, business licensing, parks and recreation, property tax, business rates, municipal bond, municipal services, city services, city budget, capital improvement plan, council meeting, mayor, councillors, sidewalks, street maintenance, traffic signals, bike lanes, town center, neighborhood services, local elections, public spaces, building control, county clerk, civic center, devolution]
  buyers: [city-manager, procurement, policy-maker]

- id: national-government
  name: National government
  parent: government
  one: a national government body
  field: national government
  near: [regulators, politics]
  names: [national government, federal government, central government, federal agency, government department, ministry, civil service, whitehall, executive offices, legislative offices, parliament, embassy, federal, congress, senate, government ministry, consulate, foreign service, tax authority]
  cues: [ministry of, ministry for, us department, u s department, department for, cabinet office, parliament, senate, house of representatives, house of commons, house of lords, embassy, consulate, high commission, ministerio, ministere, ministero, bundesministerium, ministerie, government of, national assembly]
  hints: [department of, federal, national, bureau]
  terms: [federal budget, white paper, diplomacy, statute, appropriations, fedramp, ministerial, foreign policy, national security, spending review, federal contract, federal grant, federal policy, federal workforce, executive order, congressional, capitol hill, parliamentary, select committee, cabinet minister, green paper, fiscal policy, industrial strategy, trade policy, trade agreement, tax collection, border control, immigration policy, passport, consular, bilateral relations, homeland security, census, national statistics, interagency, public inquiry, machinery of government, federal acquisition, national strategy, sanctions policy]
  buyers: [policy-maker, procurement]

- id: military
  name: Military
  parent: government
  one: a branch of the armed forces
  field: military service
  near: [defence]
  names: [military, armed forces, army, navy, air force, armed services, marine corps, defense department, defense forces, dod, mod, pentagon, coast guard, national guard, government and military]
  cues: [army, navy, air force, marine corps, armed forces, coast guard, national guard, royal marines, defense force, space force, ministry of defence, department of defense, bundeswehr, regiment, naval]
  hints: [command, squadron]
  terms: [active duty, battalion, veteran, reservist, combat, barracks, security clearance, platoon, military deployment, enlisted, infantry, artillery, brigade, regiment, squadron, special forces, special operations, warfighter, service members, troops, soldiers, military base, garrison, military training, basic training, rotc, commissioned officer, nco, military logistics, military intelligence, force protection, mission readiness, joint operations, military exercise, warship, fighter pilot, military families, military transition, tour of duty, war gaming]
  buyers: [procurement, military-officer]

- id: police
  name: Police
  parent: government
  one: a law enforcement agency
  field: policing
  near: [courts, prisons]
  names: [police, law enforcement, police department, police force, policing, sheriffs office, public safety, police service, police agency, constabulary, sheriff, sheriffs department]
  cues: [police, sheriff, sheriffs office, constabulary, highway patrol, state patrol, polizei, policia, politie, gendarmerie, garda, bureau of investigation, law enforcement]
  terms: [body camera, criminal investigation, patrol, evidence management, forensics, crime prevention, "911 dispatch", custody suite, community policing, arrest, body worn video, license plate reader, anpr, computer aided dispatch, crime analysis, crime scene, crime reporting, homicide, organized crime, narcotics, counter terrorism, swat, use of force, de escalation, taser, body armor, patrol car, traffic enforcement, police academy, police reform, officer safety, officer wellness, chain of custody, cjis, warrant, missing persons, neighborhood policing, detectives, public order, gunshot detection]
  buyers: [procurement, police-chief]

- id: fire-rescue
  name: Fire and rescue
  parent: government
  one: a fire and rescue service
  field: fire and rescue work
  near: [ambulance-services]
  names: [fire and rescue, fire department, fire service, fire brigade, fire protection district, emergency services, emergency management agency, fire station, fire district, fire authority, rescue service, civil protection, fire protection, public safety]
  cues: [fire department, fire and rescue, fire rescue, fire brigade, fire service, fire district, fire protection district, fire authority, feuerwehr, bomberos, pompiers, brandweer, emergency management]
  hints: [fire, rescue]
  terms: [firefighting, wildfire, turnout gear, fire engine, hazmat, breathing apparatus, incident command, search and rescue, fire prevention, first responder, firefighters, fire truck, fire apparatus, ladder truck, fire hose, hydrant, scba, bunker gear, thermal imaging camera, firefighting foam, structure fire, wildland, bushfire, prescribed burn, extrication, technical rescue, water rescue, mountain rescue, mutual aid, fire marshal, fire investigation, arson, smoke alarm, nfpa, station alerting, evacuation, disaster response, emergency preparedness, emergency operations center, volunteer fire]
  buyers: [procurement, fire-chief]

- id: courts
  name: Courts
  parent: government
  one: a court or justice agency
  field: the justice system
  near: [law-firms]
  names: [courts, judiciary, courts of law, administration of justice, justice system, tribunal, prosecutors office, court system, courthouse, district attorneys office, public defenders office, court service]
  cues: [district court, superior court, supreme court, high court, circuit court, county court, crown court, court of appeal, magistrates, tribunal, judiciary, judicial, district attorney, public defender, attorney general, prosecution service, landgericht, amtsgericht]
  hints: [court, justice]
  terms: [docket, sentencing, jury, court hearing, prosecution, bail, court filing, access to justice, judicial review, court administration, court records, court reporting, courtroom, case backlog, caseflow, arraignment, indictment, plea, pretrial, jury trial, bench trial, verdict, appellate, small claims, family court, drug court, juvenile court, magistrate, judges, clerkship, subpoena, court order, remote hearing, self represented, indigent defense, criminal justice, rule of law, bailiff, victim support]
  buyers: [judge]

- id: prisons
  name: Prisons
  parent: government
  one: a prison or probation service
  field: prisons and probation
  near: [police, courts]
  names: [prisons, corrections, correctional institutions, correctional facility, jail, probation service, prison service, corrections department, detention center, prison operator]
  cues: [prison, correctional, corrections, department of corrections, penitentiary, probation, hmp, detention center, jail]
  terms: [inmate, parole, reentry, recidivism, offender management, incarceration, electronic tagging, prisoner, reoffending, commissary, incarcerated, offenders, ex offender, probation, community supervision, remand, custodial sentence, prison education, prison reform, prison healthcare, correctional health, resettlement, halfway house, juvenile detention, youth justice, restorative justice, contraband, solitary confinement, cell block, prison visits, ankle monitor, work release, jail management, returning citizens, justice involved, diversion program, prison population, maximum security, early release, formerly incarcerated]
  buyers: [procurement]

- id: regulators
  name: Regulators
  parent: government
  one: a regulator or central bank
  field: regulation
  near: [national-government]
  names: [regulators, regulatory agency, regulatory body, regulatory authority, central bank, watchdog, financial regulator, ombudsman, inspectorate, supervisory authority, air water and waste program management, licensing board, environmental quality programs]
  cues: [regulatory authority, regulatory commission, regulatory agency, regulator, central bank, reserve bank, monetary authority, ombudsman, inspectorate, competition authority, utilities commission, banco central]
  hints: [commission, authority, board]
  terms: [rulemaking, enforcement action, licensing regime, regulatory sandbox, monetary policy, antitrust, consumer protection, consultation paper, market conduct, prudential supervision, bank examination, regulatory oversight, regulatory policy, regulatory guidance, regulatory reform, notice and comment, consent order, civil penalty, merger control, competition policy, market abuse, market surveillance, financial stability, systemic risk, price regulation, economic regulation, license conditions, statutory inspection, product recall, whistleblower, thematic review, regulated firms, standard setting, regulatory impact, investor protection, fitness to practise, complaints adjudication, inflation target]
  buyers: [policy-maker]

- id: international-bodies
  name: International bodies
  parent: government
  one: an intergovernmental organisation
  field: international institutions
  near: [aid-agencies]
  names: [international bodies, international organization, intergovernmental organization, multilateral, international affairs, un agency, development bank, eu institution, united nations, un system, igo, multilateral bank, international financial institution]
  cues: [united nations, development bank, european commission, european parliament, european union, african union]
  hints: [un, international, world]
  terms: [sustainable development goals, treaty, member states, peacekeeping, technical assistance, multilateral funding, sovereign lending, global governance, summit diplomacy, human development, sdg, multilateralism, general assembly, security council, international law, international cooperation, development cooperation, official development assistance, country office, country program, concessional loan, debt relief, sovereign debt, paris agreement, climate negotiations, unfccc, g20, g7, peacebuilding, conflict prevention, election observation, special envoy, permanent mission, secretariat, regional integration, least developed countries, global public goods, trade facilitation, structural funds, eu policy]
  buyers: [policy-maker, procurement]

- id: economic-development
  name: Economic development
  parent: government
  one: an economic development body
  field: economic development
  near: [local-government, associations]
  names: [economic development, economic development agency, chamber of commerce, trade promotion agency, investment promotion agency, innovation agency, tourism board, international trade and development, export agency, development agency, business support organization, enterprise agency, destination marketing organization, visitors bureau, sbdc, business improvement district, economic programs]
  cues: [economic development, chamber of commerce, development agency, development authority, enterprise partnership, trade and investment, small business development center, business improvement district, growth hub, tourism board, visitors bureau, handelskammer, camara de comercio, chambre de commerce]
  hints: [chamber, enterprise, visit]
  terms: [inward investment, trade mission, export support, business grant, site selection, enterprise zone, regeneration, tax incentive, job creation, destination marketing, foreign direct investment, fdi, business attraction, business retention, business support, small business support, export promotion, trade delegation, investment promotion, regional development, regional growth, local economy, downtown revitalization, main street program, industry cluster, innovation district, science park, free zone, freeport, opportunity zones, tax increment, relocation incentive, innovation grant, sme support, place marketing, visitor economy, economic impact, levelling up, rural development, inclusive growth]
  buyers: [economic-developer]

- id: politics
  name: Politics
  parent: government
  one: a political organisation
  field: politics
  near: [national-government, think-tanks]
  names: [politics, political organizations, political party, political campaign, election campaign, political consulting, political group, super pac, campaign committee]
  cues: [for congress, for senate, for governor, for mayor, for president, democratic party, republican party, labor party, conservative party, liberal party, green party, democrats, republicans, political action committee]
  hints: [campaign, party, pac]
  terms: [election, canvassing, voter, ballot, constituency, get out the vote, manifesto, campaign finance, primary race, field organizing, voter registration, voter turnout, voter file, voter outreach, phone banking, door knocking, campaign strategy, campaign ads, political advertising, political fundraising, small dollar donors, opposition research, debate prep, stump speech, ballot measure, referendum, midterms, general election, by election, swing state, precinct, caucus, redistricting, running for office, candidate training, party conference, yard signs, fec, gotv, electoral]

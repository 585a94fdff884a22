# Elected office, public administration, policy and diplomacy.

- id: policy-maker
  name: Policy maker
  plural: policy makers
  near: [policy-analyst, civil-servant]
  titles: [policy maker, policymaker, government official, public official, permanent secretary, deputy secretary, under secretary, undersecretary, joint secretary, principal secretary, additional secretary, policy official]
  at:
    - industries: [national-government, local-government, regulators, international-bodies]
      titles: [policy adviser, policy officer, policy analyst, policy director, commissioner]
      areas: [policy]
    - { industries: [national-government], titles: [deputy director, assistant secretary], heads: [director general] }
  industries: [government]
  duty: draft and decide public policy
  leads: set policy and direct public money
  terms: [legislation, rulemaking, public consultation, white paper, policy reform, ministerial briefing, policy development, drafting regulations, policymaking, government policy, national strategy, green paper, cabinet paper, statutory guidance, advising ministers, spending review, executive order, policy implementation, regulatory reform, statutory instrument, legislative programme]

- id: legislator
  name: Legislator
  plural: legislators
  is: policy-maker
  near: [councillor, political-staffer]
  titles: [legislator, politician, elected official, lawmaker, member of parliament, mp, mep, msp, mla, senator, congressman, congresswoman, member of congress, state representative, assembly member, assemblyman, assemblywoman, parliamentarian, member of the european parliament, cabinet minister, government minister, minister of state, minister for, secretary of state, prime minister, state governor, lieutenant governor]
  at:
    - { industries: [national-government, politics], titles: [minister, representative, governor] }
  industries: [government]
  duty: make laws and speak for their voters
  terms: [sponsoring a bill, constituency, select committee, appropriations, parliament, constituents, lawmaking, caucus, backbench, hansard, private members bill, floor vote, house of commons, state legislature, senate committee, parliamentary questions, elected office, legislative session, lok sabha, passing laws]

- id: councillor
  name: Councillor
  plural: councillors
  is: policy-maker
  near: [legislator, city-manager, civil-servant]
  titles: [councillor, councilor, council member, councilmember, councilman, councilwoman, city councillor, alderman, county commissioner, county supervisor, selectman, deputy mayor, sarpanch, conseiller municipal, concejal, stadtrat, city commissioner]
  heads: [mayor, council leader, leader of the council, bürgermeister, maire, alcalde]
  industries: [local-government]
  duty: vote on local budgets, plans and services
  leads: set a town's priorities and lead its council
  terms: [city council, ordinance, ward, planning committee, local budget, council meeting, town council, parish council, borough council, ward residents, scrutiny committee, council tax, local elections, zoning vote, resident casework, council motion, county board, local bylaws, portfolio holder, panchayat]

- id: city-manager
  name: City manager
  plural: city managers
  near: [councillor, civil-servant]
  titles: [city manager, town manager, county manager, city administrator, county administrator, town administrator, town clerk, city clerk, municipal manager, municipal commissioner, council chief executive, county executive, village manager, district collector, district magistrate]
  at:
    - industries: [local-government]
      titles: [general manager, executive director, corporate director, strategic director]
      heads: [chief executive, ceo, chief executive officer, chief administrative officer]
  industries: [local-government]
  duty: run a local authority's services and budget
  leads: recommend the contracts a council approves
  terms: [municipal services, council agenda, capital improvement plan, municipal budget, icma, city operations, city departments, general fund, municipal government, city budget, council priorities, city hall, intergovernmental, bond measure, municipal administration, city services, town budget, local authority services, public works oversight, council services]
  buys: [government software, municipal services, permitting software, smart city technology]

- id: civil-servant
  name: Civil servant
  plural: civil servants
  near: [policy-maker]
  titles: [civil servant, public servant, government officer, council officer, public administrator, ias officer, section officer, federal employee, local government officer, higher executive officer, block development officer, fonctionnaire]
  areas: [public administration, civil service]
  at:
    - industries: [national-government, local-government]
      titles: [program analyst, management analyst, executive officer, program specialist]
  industries: [government]
  duty: run public programmes and services
  leads: direct a public service and its budget
  terms: [public sector, government programme, public service delivery, interagency, public funds, government department, federal agency, whitehall, state agency, ministerial submission, government scheme, fast stream, public service, ministerial correspondence, government grants, citizen services, benefits administration, cross government, executive agency, upsc]

- id: regulator
  name: Regulator
  plural: regulators
  near: [policy-maker, compliance]
  titles: [regulator, bank examiner, financial examiner, patent examiner, trading standards officer, licensing officer, banking supervisor]
  at:
    - industries: [regulators]
      titles: [examiner, supervisor, investigator, inspector, case officer, reviewer]
      areas: [supervision, enforcement, authorisations]
  industries: [regulators]
  duty: license firms and enforce the rules on them
  leads: set supervisory priorities and approve sanctions
  terms: [regulatory supervision, enforcement, licence application, regulatory sandbox, regulatory guidance, prudential supervision, supervisory review, enforcement action, market surveillance, rulemaking, licensing decisions, regulated firms, thematic review, consumer protection, compliance inspections, consent order, market conduct, supervisory visit, regulatory oversight, civil penalties]

- id: tax-officer
  name: Tax inspector
  plural: tax inspectors
  is: civil-servant
  near: [tax-adviser]
  titles: [tax inspector, revenue agent, revenue officer, tax examiner, tax collector, tax assessor, income tax officer, tax commissioner]
  industries: [government]
  duty: assess and collect taxes
  terms: [tax audit, tax enquiry, tax assessment, tax collection, tax evasion, revenue collection, taxpayer compliance, tax administration, tax fraud, property assessment, tax arrears, taxpayer services, vat inspection, tax gap, excise duty, levies and liens, tax authority, compliance checks, assessment notice, revenue service]

- id: economic-developer
  name: Economic development officer
  plural: economic development officers
  near: [trade-adviser, city-manager]
  titles: [economic development officer, economic developer, town centre manager, main street manager]
  areas: [economic development, inward investment, investment promotion, business attraction, regeneration, enterprise development, workforce development, business support]
  at:
    - industries: [economic-development]
      titles: [business adviser, project manager, program manager, director]
      areas: [business development]
  duty: attract employers and help local firms grow
  leads: decide which businesses get public support
  terms: [business incentives, business grants, job creation, enterprise zone, foreign direct investment, business retention, tax abatement, opportunity zone, tax increment financing, downtown revitalisation, attracting employers, site selectors, local economy, growth hub, cluster development, business improvement district, fdi, relocation incentives, industrial park, small business support]

- id: trade-adviser
  name: Trade adviser
  plural: trade advisers
  near: [economic-developer, diplomat, export-manager]
  titles: [trade adviser, trade commissioner, international trade adviser, export adviser, commercial attaché, trade officer, international trade specialist, commercial counsellor]
  areas: [trade and investment, trade promotion, export promotion, international trade]
  duty: help companies enter foreign markets
  terms: [trade mission, market entry, export support, overseas partner search, trade delegation, export plan, export readiness, export grants, helping exporters, market access barriers, country pavilion, buyer matchmaking, free trade agreement, soft landing, bilateral trade, export documentation, overseas markets, start exporting, commercial diplomacy, inbound delegation]

- id: diplomat
  name: Diplomat
  plural: diplomats
  near: [trade-adviser, policy-maker]
  titles: [diplomat, foreign service officer, consul, vice consul, consular officer, attaché, first secretary, second secretary, third secretary, deputy chief of mission, deputy head of mission, special envoy, chargé d'affaires, ambassador to]
  heads: [consul general, high commissioner, permanent representative]
  areas: [diplomacy, foreign affairs, consular affairs]
  at:
    - industries: [national-government, international-bodies]
      titles: [ambassador, political officer, counsellor]
      areas: [political affairs]
  duty: represent their country abroad
  leads: speak for their government and lead its mission
  terms: [embassy, bilateral relations, treaty, foreign policy, multilateral negotiation, consulate, diplomatic mission, foreign ministry, public diplomacy, consular services, state visit, overseas posting, démarche, international relations, diplomatic protocol, security council, peace talks, foreign service, political reporting, diplomatic corps]

- id: policy-analyst
  name: Policy analyst
  plural: policy analysts
  near: [policy-maker, public-affairs, economist]
  titles: [policy analyst, policy adviser, policy officer, policy researcher, policy fellow, policy expert, geopolitical analyst, political risk analyst, legislative analyst]
  areas: [policy, policy research, policy and research]
  at:
    - industries: [think-tanks]
      titles: [fellow, research fellow, researcher, analyst, scholar, research director, research associate, program director]
  duty: research public problems and propose policy
  leads: set the policy positions an organisation takes
  terms: [policy brief, policy analysis, consultation response, evidence review, impact assessment, policy paper, policy recommendations, think tank, policy memo, legislative analysis, policy evaluation, evidence based policy, regulatory analysis, geopolitics, social policy, health policy, education policy, tech policy, policy options, mpp]

- id: public-affairs
  name: Lobbyist
  plural: lobbyists
  near: [policy-analyst, public-relations, political-staffer]
  titles: [lobbyist, public affairs consultant, government relations consultant]
  areas: [public affairs, government affairs, government relations, public policy, legislative affairs, external affairs, federal affairs, eu affairs, parliamentary affairs, lobbying, state affairs, regulatory policy, institutional relations, affaires publiques, government engagement]
  duty: put an organisation's case to lawmakers
  leads: lead dealings with government and hire lobbyists
  terms: [lobbying, legislative strategy, coalition building, bill tracking, political engagement, lobby, advocacy strategy, political intelligence, legislative agenda, policymaker engagement, political action committee, fly-in, position paper, regulatory advocacy, grasstops, lobbying disclosure, influence policy, parliamentary engagement, government outreach, political monitoring]
  buys: [political monitoring, lobbying services]

- id: political-staffer
  name: Political staffer
  plural: political staffers
  near: [legislator, public-affairs]
  titles: [political staffer, legislative aide, legislative assistant, legislative director, legislative correspondent, congressional staffer, parliamentary assistant, parliamentary researcher, political adviser, ministerial adviser, electorate officer, constituency caseworker]
  at:
    - { industries: [national-government, politics], titles: [special adviser, district director] }
  duty: brief politicians and manage who reaches them
  terms: [constituent services, bill drafting, committee hearing, briefing note, capitol hill, constituent casework, legislative portfolio, committee staff, floor speech, appropriations requests, member office, parliamentary questions, vote recommendations, district office, constituency office, hearing prep, legislative research, amendments drafting, congressional office, ministerial office]

- id: political-campaigner
  name: Political consultant
  plural: political consultants
  near: [campaigner, political-staffer]
  titles: [political consultant, political strategist, campaign strategist, political director, field organiser, election agent, party organiser]
  at:
    - industries: [politics]
      titles: [campaign manager, campaign director, field director, organiser, consultant, strategist]
  industries: [politics]
  duty: plan and run election campaigns
  terms: [get out the vote, canvassing, voter file, polling, running for office, gotv, election campaign, opposition research, ngp van, phone banking, voter outreach, ballot measure, voter registration, campaign finance, voter targeting, political ads, candidate recruitment, actblue, super pac, field programme]
  buys: [voter data, political advertising, campaign software]

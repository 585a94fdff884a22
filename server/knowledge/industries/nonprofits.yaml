# Nonprofits: charities, funders, member bodies and causes.
- id: nonprofits
  name: Nonprofits
  one: a nonprofit
  field: the nonprofit world
  names: [nonprofits, non profit, not for profit, nonprofit organization, non profit organizations, non profit organization management, ngo, third sector, voluntary sector, social sector, civil society, social enterprise, social impact, nonprofit sector, nonprofit organization management, mission driven organization, community interest company, charitable sector, "501c3", impact organization, fund raising]
  cues: [nonprofit, non profit, ngo, cic, ggmbh, stichting, coalition]
  hints: [alliance, project, initiative, trust, society, community, action]
  terms: [donor, volunteer, grant funding, "501 c 3", fundraising, beneficiary, advocacy, donation, gift aid, major gifts, annual fund, capital campaign, planned giving, legacy giving, individual giving, monthly giving, corporate giving, donor stewardship, donor retention, donor database, grant writing, grant application, fundraising gala, fundraising appeal, giving tuesday, in kind, restricted funds, form 990, fiscal sponsor, charity commission, nonprofit board, volunteering, volunteer management, capacity building, program evaluation, social change, social justice, grassroots, underserved communities]
  buyers: [fundraiser, operations]

- id: charities
  name: Charities
  parent: nonprofits
  one: a charity
  field: charity work
  near: [foundations, aid-agencies]
  names: [charities, charitable organization, community organization, human services, social services, individual and family services, civic and social organizations, food bank, animal shelter, youth organization, community services, animal rescue, community group, youth charity, health charity, childrens charity, community food services, vocational rehabilitation services, social service agency, community nonprofit, animal charity, advice charity, patient organization]
  cues: [charity, food bank, foodbank, food pantry, united way, ymca, ywca, boys and girls club, humane society, spca, animal rescue, animal shelter, family services, community services, youth services, community action, big brothers big sisters, community center, samaritans, citizens advice, legal aid]
  hints: [friends of, hope, outreach, mission, helping, aid, youth]
  terms: [food insecurity, poverty, youth mentoring, domestic violence, helpline, charity shop, animal welfare, hunger relief, service users, foster care, community outreach, food pantry, soup kitchen, food rescue, food parcels, child welfare, child protection, at risk youth, young people, youth work, youth development, family support, crisis support, womens refuge, survivors, debt advice, benefits advice, befriending, loneliness, asylum seekers, immigrant services, disability rights, supported employment, support groups, patient advocacy, pet adoption, thrift store, hardship grant, vulnerable people, low income families, wraparound services]
  buyers: [fundraiser, operations, nonprofit-leader]

- id: housing-charities
  name: Housing charities
  parent: charities
  one: a housing or homelessness charity
  field: housing and homelessness work
  near: [social-housing]
  names: [housing charities, homelessness charity, homeless charity, homeless shelter, housing nonprofit, homeless services, homelessness nonprofit, homelessness organization, shelter provider, housing advocacy]
  cues: [homeless, homelessness, habitat for humanity, rescue mission, night shelter, housing coalition, housing justice]
  hints: [shelter, housing, haven]
  terms: [homelessness, rough sleeping, emergency shelter, housing first, supportive housing, eviction prevention, rapid rehousing, transitional housing, street outreach, unhoused, homeless, people experiencing homelessness, youth homelessness, veteran homelessness, chronic homelessness, rough sleepers, night shelter, shelter beds, family shelter, temporary accommodation, supported housing, supported accommodation, move on accommodation, coordinated entry, continuum of care, hmis, point in time, encampment, sofa surfing, housing insecurity, housing advice, housing navigation, rental assistance, tenancy sustainment, tenants rights, drop in center, warming center, housing stability, homeless prevention, sweat equity]

- id: foundations
  name: Foundations
  parent: nonprofits
  one: a foundation
  field: philanthropy
  near: [charities, impact-investing]
  names: [foundations, philanthropy, grantmaking foundation, charitable foundation, family foundation, community foundation, philanthropic fundraising services, charitable trust, private foundation, corporate foundation, grantmaker, funder, grant making trust, philanthropic organization, philanthropic foundation, giving circle]
  cues: [foundation, philanthropies, charitable trust, charitable fund, family foundation, community foundation, family fund, stiftung, fondation, fundacion, fondazione, fundacao]
  hints: [trust, fund, giving, endowment]
  terms: [grantmaking, grantee, donor advised fund, unrestricted funding, letter of inquiry, funding call, program related investment, fellowship, matching grant, giving strategy, grant making, grant program, grant cycle, grant round, grant portfolio, grants management, general operating support, core funding, multi year funding, seed grant, challenge grant, capacity grant, open funding call, funding priorities, trust based philanthropy, participatory grantmaking, strategic philanthropy, effective giving, place based giving, pooled fund, funder collaborative, regranting, spend down, payout requirement, endowed fund, scholarship fund, daf, program officer, philanthropic capital, charitable grants]
  buyers: [grant-maker]

- id: aid-agencies
  name: Aid agencies
  parent: nonprofits
  one: an aid or development organisation
  field: aid and development work
  near: [international-bodies, charities]
  names: [aid agencies, humanitarian organization, international development, international ngo, ingo, humanitarian aid, global development, relief organization, emergency and relief services, humanitarian, aid organization, development ngo, relief agency, development organization, humanitarian agency, development contractor, international trade and development]
  cues: [humanitarian, red cross, red crescent, without borders, sans frontieres, refugee, international development, relief services, world relief, cruz roja, caritas]
  hints: [relief, aid, international]
  terms: [disaster relief, refugee, cash transfer, water and sanitation, famine, livelihoods, displacement, monitoring and evaluation, field mission, food aid, humanitarian response, emergency relief, emergency appeal, refugee camp, internally displaced, conflict zone, fragile states, post conflict, cash assistance, food assistance, acute malnutrition, wash program, field hospital, demining, child sponsorship, girls education, gender based violence, womens empowerment, poverty alleviation, extreme poverty, disaster risk reduction, early recovery, humanitarian logistics, cluster coordination, logframe, institutional donors, implementing partner, global south, developing countries, foreign aid]
  buyers: [procurement, logistics]

- id: associations
  name: Associations
  parent: nonprofits
  one: a membership association
  field: running a membership body
  near: [unions, economic-development]
  names: [associations, trade association, professional association, industry association, professional body, trade body, membership organization, professional organizations, industry body, professional society, trade group, industry group, member organization, membership body, learned society, professional institute, business association, industry council, bar association]
  cues: [association, federation, society of, society for, chartered institute, royal college of, american college of, confederation, verband, asociacion, associazione, associacao, bar association, medical association, law society, rotary club]
  hints: [society, council, institute, guild, alliance, network]
  terms: [membership dues, annual conference, continuing professional development, member benefits, code of practice, member retention, industry standards, credentialing, member directory, member engagement, member recruitment, membership growth, member companies, member survey, local chapters, non dues revenue, association management, annual meeting, annual congress, cpd, continuing education, professional standards, professional certification, chartered status, code of conduct, special interest group, technical committee, industry advocacy, industry voice, member advocacy, position paper, affinity program, member magazine, member portal, peer network, fly in day, corporate membership, industry benchmarking, member forum]
  buyers: [association-executive]

- id: unions
  name: Trade unions
  parent: nonprofits
  one: a trade union
  field: organised labour
  near: [associations]
  names: [trade unions, labor union, organized labor, labor movement, workers union, union, teachers union, union local, labor organization]
  cues: [trade union, workers union, labor union, teachers union, union of, teamsters, brotherhood of, federation of teachers, labor council, ibew, gewerkschaft, sindicato]
  hints: [union, workers, local]
  terms: [collective bargaining, strike action, shop steward, grievance, union organizing, workers rights, picket, works council, bargaining unit, union dues, collective agreement, union contract, union members, union recognition, union election, card check, industrial action, strike ballot, walkout, lockout, labor rights, labor relations, unfair labor practice, nlrb, pay claim, pay dispute, living wage, working conditions, worker power, rank and file, union rep, hiring hall, project labor agreement, enterprise bargaining, right to work, worker center, solidarity, unionize, organizing drive, strike fund]
  buyers: [union-official]

- id: religious
  name: Religious organisations
  parent: nonprofits
  one: a religious organisation
  field: religious life
  near: [charities]
  names: [religious organisations, church, religious institutions, faith based organization, congregation, mosque, synagogue, place of worship, faith community, diocese, parish, temple, faith group, religion, christian ministry, megachurch, religious group, faith based]
  cues: [church, diocese, archdiocese, cathedral, synagogue, mosque, masjid, islamic center, chapel, congregation, gurdwara, chabad, iglesia, igreja, kirche, eglise, parroquia, christian fellowship]
  hints: [parish, ministries, temple, baptist, fellowship, christian]
  terms: [worship, sermon, pastoral care, tithe, bible study, liturgy, interfaith, youth ministry, missionary, prayer, sunday service, sunday school, congregants, parishioners, clergy, pastor, rabbi, imam, discipleship, evangelism, church planting, gospel, scripture, theology, seminary, baptism, sacrament, chaplaincy, spiritual formation, mission trip, worship music, church management, torah, shabbat, quran, ramadan, zakat, dharma, denomination]
  buyers: [clergy]

- id: think-tanks
  name: Think tanks
  parent: nonprofits
  one: a think tank or advocacy group
  field: policy research and advocacy
  near: [research-institutes, politics]
  names: [think tanks, policy institute, policy research, public policy offices, advocacy group, advocacy organization, human rights organization, campaign group, policy organization, policy shop, public policy, advocacy nonprofit, civil rights organization, policy center]
  cues: [think tank, policy institute, policy center, policy research, public policy, strategic studies, foreign relations, human rights, civil liberties, institute of international affairs]
  hints: [institute, policy, center for]
  terms: [policy paper, policy brief, geopolitics, economic policy, human rights, civil rights, roundtable, democracy, policy analysis, legislative testimony, policy reform, policy recommendations, policy debate, policy advocacy, policy fellows, working paper, evidence based policy, nonpartisan, social policy, tax policy, tech policy, energy policy research, security studies, international relations, foreign affairs, arms control, civil liberties, voting rights, digital rights, free speech, racial justice, inequality, anti corruption, government transparency, disinformation, public interest, free market, track two, issue campaign]

- id: conservation
  name: Conservation
  parent: nonprofits
  one: a conservation or environmental group
  field: conservation
  near: [environmental-consulting]
  names: [conservation, environmental nonprofit, environmental charity, environmental ngo, conservation programs, land trust, wildlife charity, nature conservation, environmental group, conservation group, conservation charity, conservancy, wildlife trust, environmental organization, national park, conservation organization]
  cues: [conservation, conservancy, wildlife, land trust, rivers trust, riverkeeper, audubon, nature reserve, national park, rewilding, watershed council]
  hints: [nature, earth, ocean, wild]
  terms: [biodiversity, habitat restoration, endangered species, rewilding, wetland, marine protected area, reforestation, coral reef, conservation easement, peatland, wildlife, nature recovery, nature reserve, protected areas, land protection, habitat loss, species recovery, species reintroduction, invasive species, wildlife corridor, anti poaching, wildlife trade, ocean conservation, marine conservation, river restoration, watershed, mangrove, seagrass, rainforest, grassland, pollinators, birds, camera trap, ecosystem restoration, ecosystem services, plastic pollution, beach cleanup, environmental justice, environmental education, wilderness]

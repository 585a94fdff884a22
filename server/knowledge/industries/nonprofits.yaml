# Nonprofits: charities, funders, member bodies and causes.
- id: nonprofits
  name: Nonprofits
  one: a nonprofit
  field: the nonprofit world
  names: [nonprofits, non profit, not for profit, nonprofit organization, non profit organizations, non profit organization management, ngo, third sector, voluntary sector, social sector, civil society, social enterprise, social impact]
  cues: [nonprofit, non profit, ngo, cic, ggmbh, stichting, coalition]
  hints: [alliance, project, initiative, trust, society, community, action]
  terms: [donor, volunteer, grant funding, "501 c 3", fundraising, beneficiary, advocacy, trustee, donation, gift aid]
  buyers: [fundraiser, operations]

- id: charities
  name: Charities
  parent: nonprofits
  one: a charity
  field: charity work
  near: [foundations, aid-agencies]
  names: [charities, charitable organization, community organization, human services, social services, individual and family services, civic and social organizations, food bank, animal shelter, youth organization, community services, animal rescue]
  cues: [charity, food bank, foodbank, food pantry, united way, ymca, ywca, boys and girls club, humane society, spca, animal rescue, animal shelter, family services, community services, youth services, community action, big brothers big sisters, community center, samaritans, citizens advice, legal aid]
  hints: [friends of, hope, outreach, mission, helping, aid, youth]
  terms: [food insecurity, poverty, youth mentoring, domestic violence, helpline, charity shop, animal welfare, hunger relief, service users, foster care, community outreach]
  buyers: [fundraiser, operations]

- id: housing-charities
  name: Housing charities
  parent: charities
  one: a housing or homelessness charity
  field: housing and homelessness work
  near: [social-housing]
  names: [housing charities, homelessness charity, homeless charity, homeless shelter, housing nonprofit, homeless services, homelessness nonprofit]
  cues: [homeless, homelessness, habitat for humanity, rescue mission, night shelter, housing coalition, housing justice]
  hints: [shelter, housing, haven]
  terms: [homelessness, rough sleeping, emergency shelter, housing first, supportive housing, eviction prevention, rapid rehousing, transitional housing, street outreach, unhoused]

- id: foundations
  name: Foundations
  parent: nonprofits
  one: a foundation
  field: philanthropy
  near: [charities, impact-investing]
  names: [foundations, philanthropy, grantmaking foundation, charitable foundation, family foundation, community foundation, philanthropic fundraising services, charitable trust, private foundation, corporate foundation]
  cues: [foundation, philanthropies, charitable trust, charitable fund, family foundation, community foundation, family fund, stiftung, fondation, fundacion, fondazione, fundacao]
  hints: [trust, fund, giving, endowment]
  terms: [grantmaking, grantee, donor advised fund, unrestricted funding, letter of inquiry, funding call, program related investment, fellowship, matching grant, giving strategy]
  buyers: [grant-maker]

- id: aid-agencies
  name: Aid agencies
  parent: nonprofits
  one: an aid or development organisation
  field: aid and development work
  near: [international-bodies, charities]
  names: [aid agencies, humanitarian organization, international development, international ngo, ingo, humanitarian aid, global development, relief organization, emergency and relief services, humanitarian]
  cues: [humanitarian, red cross, red crescent, without borders, sans frontieres, refugee, international development, relief services, world relief, cruz roja, caritas]
  hints: [relief, aid, international]
  terms: [disaster relief, refugee, cash transfer, water and sanitation, famine, livelihoods, displacement, monitoring and evaluation, field mission, food aid]
  buyers: [procurement, logistics]

- id: associations
  name: Associations
  parent: nonprofits
  one: a membership association
  field: running a membership body
  near: [unions, economic-development]
  names: [associations, trade association, professional association, industry association, professional body, trade body, membership organization, professional organizations, industry body, professional society]
  cues: [association, federation, society of, society for, chartered institute, royal college of, american college of, confederation, verband, asociacion, associazione, associacao, bar association, medical association, law society, rotary club]
  hints: [society, council, institute, guild, alliance, network]
  terms: [membership dues, annual conference, continuing professional development, member benefits, chapter, code of practice, member retention, industry standards, credentialing, member directory]

- id: unions
  name: Trade unions
  parent: nonprofits
  one: a trade union
  field: organised labour
  near: [associations]
  names: [trade unions, labor union, organized labor, labor movement, workers union]
  cues: [trade union, workers union, labor union, teachers union, union of, teamsters, brotherhood of, federation of teachers, labor council, ibew, gewerkschaft, sindicato]
  hints: [union, workers, local]
  terms: [collective bargaining, strike action, shop steward, grievance, union organizing, workers rights, picket, works council, bargaining unit, union dues]

- id: religious
  name: Religious organisations
  parent: nonprofits
  one: a religious organisation
  field: religious life
  near: [charities]
  names: [religious organisations, church, religious institutions, faith based organization, congregation, mosque, synagogue, place of worship, faith community, diocese]
  cues: [church, diocese, archdiocese, cathedral, synagogue, mosque, masjid, islamic center, chapel, congregation, gurdwara, chabad, iglesia, igreja, kirche, eglise, parroquia, christian fellowship]
  hints: [parish, ministries, temple, baptist, fellowship, christian]
  terms: [worship, sermon, pastoral care, tithe, bible study, liturgy, interfaith, youth ministry, missionary, prayer]

- id: think-tanks
  name: Think tanks
  parent: nonprofits
  one: a think tank or advocacy group
  field: policy research and advocacy
  near: [research-institutes, politics]
  names: [think tanks, policy institute, policy research, public policy offices, advocacy group, advocacy organization, human rights organization, campaign group]
  cues: [think tank, policy institute, policy center, policy research, public policy, strategic studies, foreign relations, human rights, civil liberties, institute of international affairs]
  hints: [institute, policy, center for]
  terms: [policy paper, policy brief, geopolitics, economic policy, human rights, civil rights, roundtable, democracy, policy analysis, legislative testimony]

- id: conservation
  name: Conservation
  parent: nonprofits
  one: a conservation or environmental group
  field: conservation
  near: [environmental-consulting]
  names: [conservation, environmental nonprofit, environmental charity, environmental ngo, conservation programs, land trust, wildlife charity, nature conservation, environmental group]
  cues: [conservation, conservancy, wildlife, land trust, rivers trust, riverkeeper, audubon, nature reserve, national park, rewilding, watershed council]
  hints: [nature, earth, ocean, wild]
  terms: [biodiversity, habitat restoration, endangered species, rewilding, wetland, marine protected area, reforestation, coral reef, conservation easement, peatland]

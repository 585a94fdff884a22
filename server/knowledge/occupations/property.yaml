# Developing, selling, letting and managing property.
- id: property-developer
  name: Property developer
  plural: property developers
  near: [real-estate-investor, general-contractor]
  titles: [property developer, real estate developer, land developer, housing developer, residential developer, commercial developer, promoteur immobilier, promotor inmobiliario, bauträger, projectontwikkelaar, incorporador, desarrollador inmobiliario]
  areas: [property development, real estate development, land development]
  at:
    - { industries: [property-development], titles: [developer, development, development manager, development director, director of development, head of development, owner, principal, partner] }
    - { industries: [home-builders, commercial-property, social-housing, real-estate-investment], titles: [developer, development manager, development director, vp development] }
  industries: [real-estate, property-development]
  duty: buy sites and get buildings financed and built
  leads: choose sites, funders, designers and builders
  terms: [development appraisal, mixed use, build to rent, site assembly, site acquisition, infill, multifamily development, lihtc, gdv, master planned, brownfield, residential scheme, forward funding, rezoning, subdivision, spec building, land entitlement, ground up development, development pro forma]
  buys: [architectural services, construction services, development finance, land]

- id: land-buyer
  name: Land buyer
  plural: land buyers
  near: [property-developer]
  titles: [land buyer, land agent, landman, right of way agent, wayleave officer, site finder, land manager]
  areas: [land acquisition, site acquisition, right of way, land and planning]
  at:
    - { industries: [home-builders, property-development, renewables, oil-gas], titles: [land] }
  duty: find land and negotiate the rights to use it
  terms: [option agreement, strategic land, easement, landowner, mineral rights, land assembly, off market land, promotion agreement, wayleave, mineral lease, title research, land bank, eminent domain, compulsory purchase, site sourcing, consented land, surface rights, overage agreement]
  buys: [land, land data]

- id: property-manager
  name: Property manager
  plural: property managers
  near: [facilities, leasing-agent]
  titles: [property manager, block manager, strata manager, building manager, apartment manager, community association manager, hoa manager, estate manager, managing agent, resident manager, condominium manager, short term rental manager, hausverwalter, administrador de fincas, gestionnaire locatif, gestionnaire de copropriété, syndic, immobilienverwalter, vastgoedbeheerder, amministratore di condominio, property supervisor, property administrator, estates surveyor, property executive]
  areas: [property management, property operations, block management]
  at:
    - { industries: [property-management], titles: [community manager, regional manager, portfolio manager, general manager, site manager, owner] }
    - { industries: [commercial-property, coworking], titles: [centre manager, general manager] }
    - { industries: [real-estate], areas: [residential, btr, build to rent] }
  industries: [real-estate, property-management]
  duty: look after buildings, tenants and rents
  leads: run property portfolios and choose contractors
  terms: [tenant, rent collection, service charge, yardi, lease renewal, multifamily, appfolio, buildium, cam reconciliation, unit turn, eviction, tenant relations, section 20, leasehold, hoa, rental property, resident retention, rent arrears, move out inspection]
  buys: [property management software, building maintenance, cleaning services, access control, landscaping, pest control, smart locks, tenant screening, laundry equipment, roofing services, snow removal]

- id: estate-agent
  name: Estate agent
  plural: estate agents
  near: [commercial-property-broker, leasing-agent]
  titles: [estate agent, real estate agent, realtor, real estate broker, real estate salesperson, real estate advisor, real estate consultant, real estate professional, property consultant, property agent, property dealer, listing agent, buyer's agent, broker associate, sales negotiator, immobilienmakler, agent immobilier, makelaar, agente inmobiliario, agente inmobiliaria, asesor inmobiliario, asesora inmobiliaria, agente immobiliare, corretor de imóveis, corretora de imóveis, conseiller immobilier, immobilienmaklerin, consultor imobiliário, real estate associate]
  areas: [residential sales]
  at:
    - { industries: [estate-agencies], titles: [agent, broker, associate broker, managing broker, negotiator, sales associate, branch manager, principal, owner, partner, team leader] }
  industries: [estate-agencies]
  duty: help people buy and sell homes
  leads: run property sales teams and choose their tools
  terms: [home sale, open house, property listing, house hunting, buying a house, sell my house, first time buyer, comparative market analysis, rightmove, zillow, luxury homes, property viewing, home buyer, residential resale, selling homes, market appraisal, off plan, buyer representation, mls listing]
  buys: [property photography, real estate crm, home staging, property portals]

- id: commercial-property-broker
  name: Commercial property broker
  plural: commercial property brokers
  near: [estate-agent, real-estate-investor]
  titles: [commercial property broker, commercial real estate broker, commercial real estate agent, commercial real estate advisor, cre broker, commercial property agent, tenant rep, tenant representative, office broker, industrial broker, investment sales broker, agency surveyor]
  areas: [tenant representation, office agency, office leasing, retail leasing, industrial leasing, investment sales]
  at:
    - { industries: [commercial-property], titles: [broker, agent, brokerage, leasing, capital markets, surveyor] }
  industries: [commercial-property]
  duty: let and sell offices, shops and warehouses
  terms: [office space, commercial lease, lease negotiation, retail space, warehouse space, rent review, ccim, sior, costar, triple net, sublease, landlord representation, heads of terms, 1031 exchange, sale leaseback, office search, industrial unit, new premises, build to suit]
  buys: [property data, real estate crm]

- id: leasing-agent
  name: Leasing agent
  plural: leasing agents
  near: [property-manager, estate-agent]
  titles: [leasing agent, letting agent, lettings negotiator, leasing consultant, rental agent]
  areas: [lettings]
  at:
    - { industries: [property-management, estate-agencies, property-development], titles: [leasing] }
  industries: [real-estate]
  duty: find tenants and agree their leases
  terms: [tenant screening, tenancy agreement, lease up, rental listing, tenant referencing, apartment tour, rental application, right to rent, tenancy deposit, arla, fair housing, find tenants, apartment hunting, void period, buy to let, tenancy renewal, flat to rent, tenant move in]
  buys: [tenant screening, virtual tours]

- id: valuer
  name: Valuer
  plural: valuers
  near: [building-surveyor, estate-agent]
  titles: [valuer, appraiser, real estate appraiser, property valuer, valuation surveyor, property assessor, registered valuer, tasador, taxateur, immobiliengutachter]
  areas: [property valuation, real estate valuation]
  at:
    - { industries: [real-estate], titles: [valuation, appraisal] }
  duty: work out what property is worth
  terms: [red book, comparables, property appraisal, uspap, market value, home appraisal, mortgage valuation, income approach, highest and best, residual valuation, business rates, property tax appeal, lease extension, rics valuation, land valuation, probate valuation, rateable value, mai appraiser]
  buys: [property data, appraisal software]

- id: real-estate-asset-manager
  name: Real estate asset manager
  plural: real estate asset managers
  near: [property-manager, real-estate-investor]
  titles: [real estate asset manager, property asset manager, real estate portfolio manager]
  areas: [real estate asset management]
  at:
    - { industries: [real-estate], titles: [asset manager, asset management] }
  duty: raise the income and value of buildings
  leads: decide when to refit, refinance or sell buildings
  terms: [net operating income, rent roll, cap rate, argus, tenant mix, noi, hold sell analysis, lease regear, wault, property repositioning, property disposition, leasing strategy, gresb, operating partner oversight, argus enterprise, vacancy rate, value add property, reversionary yield]
  buys: [proptech, property management services, energy retrofit]

- id: housing-officer
  name: Housing officer
  plural: housing officers
  near: [property-manager, social-worker]
  titles: [housing officer, housing manager, tenancy officer, housing specialist, homelessness officer, housing support worker, tenancy sustainment officer]
  areas: [housing services, housing management, affordable housing, homelessness, resident services]
  at:
    - { industries: [social-housing, local-government, housing-charities], titles: [housing, neighbourhood] }
  duty: house people and manage their tenancies
  leads: run housing services and let their contracts
  terms: [social housing, rent arrears, housing allocation, section 8, temporary accommodation, anti social behaviour, rough sleeping, housing voucher, rapid rehousing, housing first, tenancy sustainment, supported housing, housing register, eviction prevention, public housing, disrepair, housing benefit, hud funding]
  buys: [housing management software, repairs contractors]

- id: landlord
  name: Landlord
  plural: landlords
  near: [real-estate-investor, property-manager]
  titles: [landlord, property owner, rental property owner, buy to let landlord, airbnb host, superhost, holiday let owner, vacation rental owner, building owner, vermieter]
  industries: [real-estate]
  duty: own and let homes or commercial space
  terms: [rental portfolio, buy to let, rental income, short term rental, holiday let, rental yield, single family rental, tenant, rental unit, house hacking, serviced accommodation, vacation rental, eviction, tenancy agreement, rent increase, rental property, hmo landlord, rental duplex]
  buys: [landlord insurance, property management services, tenant screening, property maintenance]

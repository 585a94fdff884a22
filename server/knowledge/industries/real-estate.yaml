# Real estate: developing, selling, letting and running property.
- id: real-estate
  name: Real estate
  one: a real estate business
  field: real estate
  near: [construction, real-estate-investment]
  names: [real estate, property company, property industry, property sector, real estate company, real estate and rental and leasing, property business, property, real estate firm, property firm, property group, real estate and equipment rental services, real estate and construction]
  cues: [real estate, properties, immobilien, immobilier, inmobiliaria, immobiliare, vastgoed, imoveis, fastigheter, eiendom]
  hints: [estates, land, residential]
  terms: [landlord, tenant, rental property, property valuation, square footage, housing market, apartment, title insurance, freehold, residential property, property market, property prices, house prices, property sales, property ownership, property owners, property transaction, home ownership, rental market, rental income, leasehold, condo, condominium, land parcel, land registry, title search, title and escrow, property appraisal, home inspection, property survey, stamp duty, comparable sales, vacancy rate, lease agreement, real estate portfolio, real estate deal, housing supply, renters, vacant land, property auction]
  buyers: [property-manager, property-developer]

- id: property-development
  name: Property development
  parent: real-estate
  one: a property developer
  field: property development
  near: [home-builders, real-estate-investment]
  names: [property development, real estate development, land development, development company, real estate development firm, property developer, real estate developer, housing developer, residential developer, land developer, multifamily developer, commercial developer]
  cues: [property development, real estate development, land development, development company, development group, property developers, development partners, bautrager, promotora, incorporadora]
  hints: [developments, developers, land, urban]
  terms: [mixed use, entitlement, land acquisition, planning permission, brownfield, ground up development, multifamily, build to rent, off plan, rezoning, site acquisition, land assembly, land bank, land promotion, strategic land, infill, greenfield site, urban regeneration, redevelopment, development finance loan, development appraisal, gross development value, development pipeline, predevelopment, section 106, planning consent, zoning approval, density bonus, transit oriented, build to suit, speculative development, office conversion, apartment development, condo development, high rise, residential scheme, lease up, presales, development site, highest and best]
  buyers: [property-developer, construction-manager]

- id: property-management
  name: Property management
  parent: real-estate
  one: a property management company
  field: property management
  near: [social-housing, commercial-property]
  names: [property management, property management company, block management, strata management, hoa management, leasing residential real estate, apartment operator, student housing, self storage, vacation rental management, landlord, residential landlord, managing agent, apartment management, rental management, property operator, storage operator, coliving]
  cues: [property management, apartments, block management, strata, association management, community management, residential management, property services, hausverwaltung, self storage, student living, vacation rentals]
  hints: [residential, living, management, rentals]
  terms: [rent collection, tenant screening, service charge, maintenance request, lease renewal, homeowners association, occupancy, rent roll, move in, short term rental, tenant placement, tenant referencing, tenant relations, resident retention, resident experience, unit turn, make ready, security deposit, rent arrears, eviction, property inspection, inventory report, leasing office, apartment community, rental units, doors under management, hoa, condo association, body corporate, owners corporation, reserve study, ground rent, common areas, hmo licensing, holiday let, airbnb management, storage units, owner statement, void period, tenancy agreement]
  buyers: [property-manager, maintenance, facilities]

- id: estate-agencies
  name: Estate agencies
  parent: real-estate
  one: a real estate agency
  field: buying and selling homes
  near: [mortgages, property-management]
  names: [estate agencies, real estate agency, real estate brokerage, real estate agents and brokers, letting agency, residential brokerage, residential real estate, realty, realty firm, realtor office, property agency, real estate team, real estate broker]
  cues: [realty, realtors, estate agents, estate agency, lettings, letting agents, real estate agency, real estate brokerage, makelaars, immobilienmakler, home team]
  hints: [real estate, property]
  terms: [home listing, open house, mls, house viewing, home sale, buyers agent, asking price, closing costs, home valuation, lettings, property listing, homes for sale, selling a home, buying a home, home buyers, home sellers, listing agent, listing presentation, property viewing, market appraisal, comparative market analysis, residential sales, sales and lettings, property search, house hunting, luxury real estate, prime property, off market, for sale board, under offer, sales progression, exchange of contracts, vendor instruction, sole agency, commission split, relocation services, fsbo, showings, buyer leads]
  buyers: [estate-agent]

- id: commercial-property
  name: Commercial property
  parent: real-estate
  one: a commercial property firm
  field: commercial property
  near: [real-estate-investment, property-management]
  names: [commercial property, commercial real estate, cre, leasing non residential real estate, commercial landlord, commercial brokerage, shopping center, shopping mall, office landlord, commercial property agency, cre brokerage, business park, property consultancy, industrial landlord]
  cues: [commercial real estate, commercial property, commercial realty, chartered surveyors, business park, industrial park, shopping center, mall, property consultants]
  hints: [commercial, estates]
  terms: [office lease, office space, retail space, industrial space, tenant representation, triple net, rent review, anchor tenant, grade a office, dilapidations, commercial lease, office leasing, retail leasing, industrial leasing, landlord representation, lease negotiation, lease advisory, lease administration, sublease, break clause, rent free period, cam charges, investment sales, office building, office tower, warehouse space, lab space, medical office building, retail park, strip mall, industrial estate, logistics park, tenant mix, occupier, net absorption, leasable area, commercial valuation, rating appeal, commercial premises, office market]
  buyers: [property-manager, facilities]

- id: social-housing
  name: Social housing
  parent: real-estate
  one: a social housing provider
  field: social housing
  near: [housing-charities, property-management]
  names: [social housing, affordable housing, housing association, public housing, housing authority, community housing, council housing, housing programs, social landlord, registered provider, housing provider, affordable housing developer, community land trust, housing co op]
  cues: [housing association, housing authority, housing trust, community housing, affordable housing, housing group, housing partnership, housing corporation, housing cooperative, woningcorporatie, wohnungsbaugesellschaft]
  hints: [housing, homes]
  terms: [social rent, section 8, lihtc, shared ownership, housing voucher, damp and mould, tenant engagement, waiting list, decent homes, low income housing, affordable rent, affordable homes, affordable units, workforce housing, subsidized housing, income restricted, area median income, tax credit housing, council homes, general needs, housing register, housing allocation, choice based lettings, right to buy, housing benefit, tenant satisfaction, resident involvement, responsive repairs, stock condition, estate regeneration, antisocial behavior, housing ombudsman, hud, rad conversion, mixed income, inclusionary, key worker housing, below market rate, housing affordability, tenancy management]
  buyers: [property-manager, maintenance, procurement]

- id: coworking
  name: Coworking
  parent: real-estate
  one: a flexible workspace operator
  field: flexible workspace
  near: [commercial-property]
  names: [coworking, co working, coworking space, flexible workspace, serviced office, flex space, shared office, flex operator, workspace provider, business center, flexible office]
  cues: [coworking, co working, cowork, serviced offices, workspaces, executive suites]
  hints: [hub, desk, spaces]
  terms: [hot desk, private office, meeting room hire, virtual office, day pass, dedicated desk, member community, flex office, managed office, desk booking, shared workspace, flexible desk, desk rental, desk space, office suite, team suite, meeting room rental, phone booth, business address, mail handling, workspace membership, coworking members, flexible lease, plug and play, on demand workspace, touchdown space, satellite office, hybrid workspace, remote workers, member events, studio space, shared lab, business lounge, all inclusive office, month to month, space as service, work near home, hot desking]

- id: proptech
  name: Proptech
  parent: real-estate
  one: a property technology company
  field: property technology
  near: [software, construction-tech]
  names: [proptech, prop tech, property technology, real estate tech, real estate technology, real estate software, property portal, property tech, real estate platform, property platform, rental platform, real estate startup]
  cues: [proptech, property software, real estate technology]
  hints: [prop, rent]
  terms: [listing portal, property management software, smart building, tenant app, virtual tour, ibuyer, automated valuation, rent payment app, digital closing, building access, property data, real estate data, property analytics, home search, rental listings, rental marketplace, landlord software, leasing software, lease abstraction, resident portal, tenant portal, tenant experience, online rent, deposit replacement, digital mortgage, e conveyancing, real estate crm, agent software, idx, "3d tour", virtual staging, self guided showing, occupancy sensor, space utilization, building analytics, building automation, iwms, fractional ownership, rent to own, avm]

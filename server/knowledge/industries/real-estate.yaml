# Real estate: developing, selling, letting and running property.
- id: real-estate
  name: Real estate
  one: a real estate business
  field: real estate
  near: [construction, real-estate-investment]
  names: [real estate, property company, property industry, property sector, real estate company, real estate and rental and leasing, property business]
  cues: [real estate, properties, immobilien, immobilier, inmobiliaria, immobiliare, vastgoed, imoveis, fastigheter, eiendom]
  hints: [estates, land, residential]
  terms: [landlord, tenant, lease, rental property, property valuation, square footage, housing market, apartment, title insurance, freehold]
  buyers: [property-manager, property-developer]

- id: property-development
  name: Property development
  parent: real-estate
  one: a property developer
  field: property development
  near: [home-builders, real-estate-investment]
  names: [property development, real estate development, land development, development company, real estate development firm]
  cues: [property development, real estate development, land development, development company, development group, property developers, development partners, bautrager, promotora, incorporadora]
  hints: [developments, developers, land, urban]
  terms: [mixed use, entitlement, land acquisition, planning permission, brownfield, ground up development, multifamily, build to rent, off plan, rezoning]
  buyers: [property-developer, construction-manager]

- id: property-management
  name: Property management
  parent: real-estate
  one: a property management company
  field: property management
  near: [social-housing, commercial-property]
  names: [property management, property management company, block management, strata management, hoa management, leasing residential real estate, apartment operator, student housing, self storage, vacation rental management]
  cues: [property management, apartments, block management, strata, association management, community management, residential management, property services, hausverwaltung, self storage, student living, vacation rentals]
  hints: [residential, living, management, rentals]
  terms: [rent collection, tenant screening, service charge, maintenance request, lease renewal, homeowners association, occupancy, rent roll, move in, short term rental]
  buyers: [property-manager, maintenance, facilities]

- id: estate-agencies
  name: Estate agencies
  parent: real-estate
  one: a real estate agency
  field: buying and selling homes
  near: [mortgages, property-management]
  names: [estate agencies, real estate agency, real estate brokerage, real estate agents and brokers, letting agency, residential brokerage, residential real estate, realty]
  cues: [realty, realtors, estate agents, estate agency, lettings, letting agents, real estate agency, real estate brokerage, makelaars, immobilienmakler, home team]
  hints: [real estate, property]
  terms: [home listing, open house, mls, house viewing, home sale, buyers agent, asking price, closing costs, home valuation, lettings]
  buyers: [estate-agent]

- id: commercial-property
  name: Commercial property
  parent: real-estate
  one: a commercial property firm
  field: commercial property
  near: [real-estate-investment, property-management]
  names: [commercial property, commercial real estate, cre, leasing non residential real estate, commercial landlord, commercial brokerage, shopping center, shopping mall]
  cues: [commercial real estate, commercial property, commercial realty, chartered surveyors, business park, industrial park, shopping center, mall, property consultants]
  hints: [commercial, estates]
  terms: [office lease, office space, retail space, industrial space, tenant representation, triple net, rent review, anchor tenant, grade a office, dilapidations]
  buyers: [property-manager, facilities]

- id: social-housing
  name: Social housing
  parent: real-estate
  one: a social housing provider
  field: social housing
  near: [housing-charities, property-management]
  names: [social housing, affordable housing, housing association, public housing, housing authority, community housing, council housing, housing programs]
  cues: [housing association, housing authority, housing trust, community housing, affordable housing, housing group, housing partnership, housing corporation, housing cooperative, woningcorporatie, wohnungsbaugesellschaft]
  hints: [housing, homes]
  terms: [social rent, section 8, lihtc, shared ownership, housing voucher, damp and mould, tenant engagement, waiting list, decent homes, low income housing]
  buyers: [property-manager, maintenance, procurement]

- id: coworking
  name: Coworking
  parent: real-estate
  one: a flexible workspace operator
  field: flexible workspace
  near: [commercial-property]
  names: [coworking, co working, coworking space, flexible workspace, serviced office, flex space, shared office]
  cues: [coworking, co working, cowork, serviced offices, workspaces, executive suites]
  hints: [hub, desk, spaces]
  terms: [hot desk, private office, meeting room hire, virtual office, day pass, dedicated desk, member community, flex office, managed office, desk booking]

- id: proptech
  name: Proptech
  parent: real-estate
  one: a property technology company
  field: property technology
  near: [software, construction-tech]
  names: [proptech, prop tech, property technology, real estate tech, real estate technology, real estate software, property portal]
  cues: [proptech, property software, real estate technology]
  hints: [prop, rent]
  terms: [listing portal, property management software, smart building, tenant app, virtual tour, ibuyer, automated valuation, rent payment app, digital closing, building access]

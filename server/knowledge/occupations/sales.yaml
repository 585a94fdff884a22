# Selling, partnerships and looking after customers.

- id: sales
  name: Salesperson
  plural: salespeople
  near: [business-development, account-manager]
  titles: [salesperson, salesman, saleswoman, sales representative, sales executive, account executive, ae, enterprise account executive, founding ae, sales leader, sales consultant, sales agent, territory manager, territory representative, area sales manager, regional sales manager, commercial director, commercial manager, manufacturers representative, vertriebsleiter, directeur commercial, responsable commercial, commercial lead, head of commercial, ejecutivo de ventas, gerente comercial, director comercial, ingénieur commercial, vendedor, vice president commercial, vice president of commercial]
  heads: [cro, chief revenue officer, chief sales officer, chief commercial officer]
  areas: [sales, enterprise sales, field sales, inside sales, outside sales, b2b sales, sales and marketing, revenue, go to market, gtm, vertrieb, ventas, außendienst]
  duty: find customers and close deals
  leads: own the revenue target and hire the sales team
  terms: [quota, sales pipeline, closing deals, meddic, enterprise selling, sales playbook, founder led sales, new logo sales, quota carrying, presidents club, solution selling, consultative selling, sales cycle, meddpicc, challenger sale, sales targets, sales team, territory management, discovery calls, objection handling, saas sales, winning new business, sales process, pipeline management]
  buys: [crm, sales software, sales training, sales intelligence, lead lists]

- id: sales-development
  name: Sales development representative
  plural: sales development representatives
  is: sales
  titles: [sales development representative, sdr, bdr, business development representative, appointment setter, telemarketer, telesales, telecaller, lead generation specialist]
  areas: [sales development, outbound sales]
  duty: prospect for leads and book first meetings
  leads: run outbound teams and choose their tools
  terms: [cold calling, cold email, prospecting, lead qualification, booking meetings, cold outreach, outbound prospecting, salesloft, apollo.io, zoominfo, sales navigator, email sequences, bant, appointment setting, qualifying leads, top of funnel, list building, linkedin outreach, inbound leads, sales cadence]
  buys: [sales engagement software, dialer, contact data]

- id: business-development
  name: Business development manager
  plural: business development managers
  is: sales
  near: [partnerships]
  titles: [business development manager, bdm, business developer, bd manager, bd director, bizdev, bde, new business manager]
  heads: [chief business officer, chief business development officer]
  areas: [business development, biz dev, bd, new business, market development, commercial development]
  duty: open new markets and win new clients
  leads: decide which markets and deals to pursue
  terms: [new client acquisition, market expansion, deal making, commercial agreements, winning new business, new markets, opening doors, lead generation, new accounts, business opportunities, client acquisition, strategic deals, new revenue streams, commercial partnerships, originating business, growing pipeline, licensing deals, new verticals, client pitches, business generation]

- id: partnerships
  name: Partnerships manager
  plural: partnerships managers
  near: [business-development, channel-sales]
  titles: [partnerships manager, partner manager, alliance manager, partner development manager, partner success manager, partner lead, partner director]
  heads: [chief partnerships officer]
  areas: [partnerships, strategic partnerships, alliances, strategic alliances, partner ecosystem, technology partnerships, brand partnerships, partner programs]
  duty: strike and run deals with other companies
  leads: decide which companies to partner with
  terms: [co-selling, co-marketing, integration partner, revenue share, referral partner, distribution deal, partner enablement, isv partners, reseller agreement, partner sourced revenue, crossbeam, partner onboarding, white label deal, oem partnerships, cloud marketplace, co-branding, partner recruitment, system integrators, partnership agreements, partner strategy]
  buys: [partner management software]

- id: channel-sales
  name: Channel manager
  plural: channel managers
  is: sales
  near: [partnerships]
  titles: [channel manager, channel account manager, partner account manager, reseller manager, dealer manager, distributor manager]
  areas: [channel sales, channel partnerships, indirect sales, partner sales, channel development, dealer development]
  duty: sell through resellers and distributors
  leads: choose the resellers that carry the product
  terms: [value added reseller, channel programme, deal registration, route to market, dealer network, resellers, channel partners, distributor management, partner enablement, two tier distribution, market development funds, channel conflict, msp partners, sell through partners, channel strategy, partner tiers, appointing distributors, channel incentives, indirect revenue, dealer recruitment]

- id: export-manager
  name: Export manager
  plural: export managers
  is: sales
  near: [trade-adviser, trade-compliance]
  titles: [export manager, export sales manager, export director, international sales manager]
  areas: [export sales, international sales, international business development, international expansion, international business, export]
  duty: win customers and distributors abroad
  terms: [exporting, incoterms, letter of credit, overseas distributor, foreign markets, export markets, international distributors, selling abroad, export documentation, overseas agents, certificate of origin, export orders, international trade fairs, overseas sales, export growth, appointing distributors, export pricing, cross border sales, importer relationships, export strategy]

- id: account-manager
  name: Account manager
  plural: account managers
  near: [sales, customer-success]
  titles: [account manager, key account manager, national account manager, national accounts manager, key accounts manager, strategic account manager, account director, client partner, client director, client manager, relationship manager, client relationship manager, account supervisor, account coordinator, kam]
  heads: [chief client officer]
  areas: [account management, key accounts, national accounts, strategic accounts, client services, client relations, client servicing, client development, global accounts]
  at:
    - { industries: [marketing-agencies, design-studios], titles: [account executive] }
  duty: look after key clients and grow their spend
  leads: own the largest client relationships
  terms: [account planning, upselling, contract renewal, client retention, joint business plan, book of business, account growth, cross selling, client relationships, key clients, existing accounts, quarterly business review, share of wallet, client portfolio, account expansion, client servicing, named accounts, land and expand, client satisfaction, major accounts]

- id: sales-engineer
  name: Sales engineer
  plural: sales engineers
  near: [sales, solutions-architect]
  titles: [sales engineer, solutions engineer, solutions consultant, presales engineer, presales consultant, pre-sales consultant, customer engineer, field application engineer, field cto, value engineer]
  areas: [presales, pre-sales, sales engineering, solutions engineering, solutions consulting, technical sales]
  duty: demo products and prove they fit a buyer's needs
  terms: [product demo, technical discovery, proof of value, technical evaluation, security questionnaire, technical demos, demo environment, proof of concept, rfp response, technical win, solution design, technical selling, solution scoping, customer workshops, technical presentations, design win, technical objections, bake off, demo engineering, technical proposals]

- id: revenue-operations
  name: Revenue operations manager
  plural: revenue operations managers
  near: [sales, marketing-operations, crm-consultant]
  titles: [revenue operations manager, gtm engineer, deal desk analyst, sales analyst, sales administrator, enablement manager]
  areas: [revenue operations, revops, rev ops, sales operations, sales enablement, revenue enablement, commercial operations, gtm operations, deal desk, sales compensation, commercial excellence, sales strategy]
  duty: run the systems and forecasts behind a sales team
  leads: choose the sales team's tools and process
  terms: [sales forecasting, territory planning, commission plan, crm hygiene, cpq, lead routing, pipeline reporting, quota setting, clari, sales tech stack, quote to cash, sales dashboards, forecast calls, comp plans, sales onboarding, leandata, highspot, funnel metrics, sales productivity, pipeline hygiene, crm administration]
  buys: [crm, sales software, commission software, call recording, data enrichment]

- id: bid-manager
  name: Bid manager
  plural: bid managers
  near: [sales, grant-writer]
  titles: [bid manager, bid writer, proposal writer, proposal manager, tender manager, tender writer, capture manager, proposal coordinator]
  areas: [bids, tenders, proposals, bids and proposals, work winning]
  duty: write and run bids for large contracts
  terms: [rfp response, tendering, apmp, government contracting, win themes, framework agreement, bid writing, proposal writing, tender response, pqq, shipley, capture planning, bid no bid, compliance matrix, bid library, loopio, public tenders, winning tenders, colour team review, past performance volume, tender submission]
  buys: [proposal software, tender alerts]

- id: pricing
  name: Pricing manager
  plural: pricing managers
  near: [financial-planning-analysis, product-marketing]
  titles: [pricing manager, pricing strategist, pricing consultant]
  areas: [pricing, pricing strategy, monetisation, revenue growth management]
  duty: set prices and test what customers will pay
  terms: [price elasticity, willingness to pay, value based pricing, discounting, price increase, pricing model, price optimisation, dynamic pricing, pricing and packaging, usage based pricing, price list, margin management, van westendorp, price waterfall, price pack architecture, competitor pricing, pricing tiers, price testing, pricefx, rebate management]
  buys: [pricing software]

- id: customer-success
  name: Customer success manager
  plural: customer success managers
  near: [account-manager, customer-support, implementation]
  titles: [customer success manager, csm, client success manager, technical account manager, renewals manager]
  heads: [chief customer officer]
  areas: [customer success, client success, customer retention, customer adoption, renewals, customer education]
  duty: keep customers getting value and renewing
  leads: own retention and the tools that support it
  terms: [churn, net revenue retention, customer health score, quarterly business review, product adoption, gainsight, reducing churn, nrr, qbr, success plan, time to value, expansion revenue, renewal rate, at risk accounts, churnzero, customer advocacy, value realisation, post sales, gross retention, customer lifecycle, customer outcomes]
  buys: [customer success software, onboarding software]

- id: implementation
  name: Implementation specialist
  plural: implementation specialists
  near: [customer-success, project-manager, solutions-architect]
  titles: [implementation specialist, implementation consultant, implementation engineer, forward deployed engineer, deployment strategist, onboarding specialist, onboarding manager]
  areas: [implementation, customer onboarding, client onboarding]
  at:
    - { industries: [software, cybersecurity, fintech], areas: [professional services] }
  duty: set new customers up and take them live
  terms: [go live, data migration, software rollout, system configuration, statement of work, customer implementation, kickoff call, hypercare, cutover, onboarding customers, software deployment, time to value, client go live, configuration workshops, end user training, implementation plan, customer integrations, legacy data conversion, deployment plan, saas implementation]

- id: customer-support
  name: Customer support specialist
  plural: customer support specialists
  near: [customer-success, customer-experience]
  titles: [customer support specialist, customer service representative, customer service agent, customer service advisor, customer advisor, support agent, support specialist, support engineer, support manager, head of support, call centre agent, customer advocate, complaints handler, happiness engineer, csr agent, kundenberater, escalation manager]
  areas: [customer support, customer service, customer care, technical support, product support, call centre, contact centre, customer operations, support operations, complaints, member services, kundenservice, service client, atención al cliente, customer relations]
  duty: answer customers and solve their problems
  leads: run the support team and choose its tools
  terms: [zendesk, ticket queue, csat, first response time, live chat, escalations, intercom, freshdesk, support tickets, inbound calls, average handle time, first call resolution, customer complaints, customer enquiries, help centre, ivr, email support, phone support, refunds and returns, ticket deflection, genesys]
  buys: [helpdesk software, contact centre software, chatbot, support outsourcing]

- id: customer-experience
  name: Customer experience manager
  plural: customer experience managers
  near: [customer-support, customer-success, market-researcher, service-designer]
  titles: [customer experience manager]
  heads: [chief experience officer]
  areas: [customer experience, cx, client experience, member experience, voice of the customer, customer journey]
  duty: find and fix what frustrates customers
  leads: own service standards across every channel
  terms: [net promoter score, nps, journey mapping, customer feedback, mystery shopping, customer effort score, medallia, voc programme, customer satisfaction, csat, closed loop feedback, customer centricity, ccxp, customer pain points, service standards, experience strategy, touchpoints, customer listening, service recovery, customer loyalty]
  buys: [survey software, feedback software]

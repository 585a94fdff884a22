# Selling, partnerships and looking after customers.

- id: sales
  name: Salesperson
  plural: salespeople
  near: [business-development, account-manager]
  titles: [salesperson, salesman, saleswoman, sales representative, sales executive, account executive, ae, enterprise account executive, founding ae, sales leader, sales consultant, sales agent, territory manager, territory representative, area sales manager, regional sales manager, commercial director, commercial manager, manufacturers representative, vertriebsleiter, directeur commercial, responsable commercial]
  heads: [chief revenue officer, chief sales officer, chief commercial officer]
  areas: [sales, enterprise sales, field sales, inside sales, outside sales, b2b sales, sales and marketing, revenue, go to market, gtm, vertrieb, ventas]
  at:
    - { industries: [technology, media, professional-services], heads: [cro] }
  duty: find customers and close deals
  leads: own the revenue target and hire the sales team
  terms: [quota, sales pipeline, closing deals, meddic, negotiation, enterprise selling, sales playbook, founder led sales]
  buys: [crm, sales software, sales training, sales intelligence, lead lists]

- id: sales-development
  name: Sales development representative
  plural: sales development representatives
  is: sales
  titles: [sales development representative, sdr, bdr, business development representative, appointment setter, telemarketer, telesales, telecaller, lead generation specialist]
  areas: [sales development, outbound sales]
  duty: prospect for leads and book first meetings
  leads: run outbound teams and choose their tools
  terms: [cold calling, cold email, prospecting, outbound, lead qualification]
  buys: [sales engagement software, dialer, contact data]

- id: business-development
  name: Business development manager
  plural: business development managers
  is: sales
  near: [partnerships]
  titles: [business development manager, bdm, business developer, bd manager, bd director, bizdev]
  heads: [chief business officer, chief business development officer]
  areas: [business development, biz dev, bd, new business, market development, commercial development]
  duty: open new markets and win new clients
  leads: decide which markets and deals to pursue
  terms: [new client acquisition, market expansion, deal making, pitching, commercial agreements]

- id: partnerships
  name: Partnerships manager
  plural: partnerships managers
  near: [business-development, channel-sales]
  titles: [partnerships manager, partner manager, alliance manager, partner development manager, partner success manager, partner lead, partner director]
  heads: [chief partnerships officer]
  areas: [partnerships, strategic partnerships, alliances, strategic alliances, partner ecosystem, technology partnerships, brand partnerships, partner programs]
  duty: strike and run deals with other companies
  leads: decide which companies to partner with
  terms: [co-selling, co-marketing, integration partner, revenue share, referral partner, distribution deal]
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
  terms: [value added reseller, channel programme, deal registration, route to market, dealer network]

- id: export-manager
  name: Export manager
  plural: export managers
  is: sales
  near: [trade-adviser, trade-compliance]
  titles: [export manager, export sales manager, export director, international sales manager]
  areas: [export sales, international sales, international business development, international expansion, international business]
  duty: win customers and distributors abroad
  terms: [exporting, incoterms, letter of credit, overseas distributor, foreign markets]

- id: account-manager
  name: Account manager
  plural: account managers
  near: [sales, customer-success]
  titles: [account manager, key account manager, national account manager, strategic account manager, account director, client partner, client director, client manager, relationship manager, client relationship manager, account supervisor, account coordinator, kam]
  heads: [chief client officer]
  areas: [account management, key accounts, national accounts, strategic accounts, client services, client relations]
  at:
    - { industries: [marketing-agencies, design-studios], titles: [account executive] }
  duty: look after key clients and grow their spend
  leads: own the largest client relationships
  terms: [account planning, upselling, contract renewal, client retention, joint business plan]

- id: sales-engineer
  name: Sales engineer
  plural: sales engineers
  near: [sales, solutions-architect]
  titles: [sales engineer, solutions engineer, solutions consultant, presales engineer, presales consultant, pre-sales consultant, customer engineer, field application engineer, field cto, value engineer]
  areas: [presales, pre-sales, sales engineering, solutions engineering, solutions consulting, technical sales]
  duty: demo products and prove they fit a buyer's needs
  terms: [product demo, technical discovery, proof of value, technical evaluation, security questionnaire]

- id: revenue-operations
  name: Revenue operations manager
  plural: revenue operations managers
  near: [sales, marketing-operations]
  titles: [revenue operations manager, gtm engineer, deal desk analyst, sales analyst, sales administrator]
  areas: [revenue operations, revops, rev ops, sales operations, sales enablement, revenue enablement, commercial operations, gtm operations, deal desk, sales compensation, commercial excellence, sales strategy]
  duty: run the systems and forecasts behind a sales team
  leads: choose the sales team's tools and process
  terms: [sales forecasting, territory planning, commission plan, crm hygiene, cpq, lead routing]
  buys: [crm, sales software, commission software, call recording, data enrichment]

- id: bid-manager
  name: Bid manager
  plural: bid managers
  near: [sales, grant-writer]
  titles: [bid manager, bid writer, proposal writer, proposal manager, tender manager, tender writer, capture manager, proposal coordinator]
  areas: [bids, tenders, proposals, bids and proposals, work winning]
  duty: write and run bids for large contracts
  terms: [rfp response, tendering, apmp, government contracting, win themes, framework agreement]
  buys: [proposal software, tender alerts]

- id: pricing
  name: Pricing manager
  plural: pricing managers
  near: [financial-planning-analysis, product-marketing]
  titles: [pricing manager, pricing strategist, pricing consultant]
  areas: [pricing, pricing strategy, monetisation, revenue growth management]
  duty: set prices and test what customers will pay
  terms: [price elasticity, willingness to pay, value based pricing, discounting, price increase]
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
  terms: [churn, net revenue retention, customer health score, quarterly business review, product adoption, gainsight]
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
  terms: [go live, data migration, software rollout, system configuration, statement of work]

- id: customer-support
  name: Customer support specialist
  plural: customer support specialists
  near: [customer-success, customer-experience]
  titles: [customer support specialist, customer service representative, customer service agent, customer service advisor, customer advisor, support agent, support specialist, support engineer, support manager, head of support, call centre agent, customer advocate, complaints handler, happiness engineer]
  areas: [customer support, customer service, customer care, technical support, product support, call centre, contact centre, customer operations, support operations, complaints, member services]
  duty: answer customers and solve their problems
  leads: run the support team and choose its tools
  terms: [zendesk, ticket queue, csat, first response time, live chat, escalations]
  buys: [helpdesk software, contact centre software, chatbot, support outsourcing]

- id: customer-experience
  name: Customer experience manager
  plural: customer experience managers
  near: [customer-support, customer-success, market-researcher]
  titles: [customer experience manager]
  heads: [chief experience officer]
  areas: [customer experience, cx, client experience, member experience, voice of the customer, customer journey]
  duty: find and fix what frustrates customers
  leads: own service standards across every channel
  terms: [net promoter score, nps, journey mapping, customer feedback, mystery shopping]
  buys: [survey software, feedback software]

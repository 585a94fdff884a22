# Corporate IT, information security and privacy.

- id: it
  name: IT manager
  plural: IT managers
  near: [information-security, engineering-leader, cloud-engineer]
  titles: [it manager, it leader, it professional, it person, it consultant, technology consultant, it officer, it business partner, it engineer, head of technology, technology director, director of technology, dsi, it leiter, vcio, responsable informatique, mis manager, applications manager, service owner, incident manager]
  heads: [cio, chief information officer, chief digital and information officer, cdio]
  areas: [it, information technology, ict, information systems, it operations, it infrastructure, it services, technology, technology operations, enterprise technology, business systems, enterprise applications, digital workplace, it service management, informatique, corporate it, information services, management information systems, systèmes d'information]
  industries: [it-services]
  duty: run the systems and devices that staff rely on
  leads: own the IT budget and choose its vendors
  terms: [itil, microsoft 365, it strategy, device management, it outsourcing, software licensing, disaster recovery, it budget, it roadmap, it governance, it department, managed services, office 365, intune, google workspace, it vendors, it estate, it assets, itsm, business applications, it systems, saas management, it modernisation, company laptops]
  buys: [enterprise software, laptops, managed it services, cloud services, backup, networking equipment, telephony, erp, security software, collaboration software, printers, internet connectivity, device management, video conferencing]

- id: it-support
  name: IT support technician
  plural: IT support technicians
  is: it
  near: [systems-administrator]
  titles: [it support technician, it technician, ict technician, help desk technician, helpdesk analyst, desktop engineer, computer technician, it support engineer, service delivery manager, 1st line support, 2nd line support, 3rd line support]
  areas: [it support, help desk, helpdesk, service desk, desktop support, end user computing, application support]
  duty: fix staff computers, accounts and software
  terms: [password reset, laptop setup, comptia, it ticketing, first line support, second line support, tier 1 support, tech support, computer repair, printer issues, jamf, sccm, user accounts, hardware troubleshooting, imaging laptops, deskside, break fix, fix my computer, remote desktop, support tickets, email setup]
  buys: [service desk software, remote support software]

- id: systems-administrator
  name: Systems administrator
  plural: systems administrators
  is: it
  near: [devops, network-engineer, it-support, cloud-engineer]
  titles: [systems administrator, sysadmin, system admin, it administrator, linux administrator, windows administrator, server engineer, linux engineer, storage engineer, it systems engineer, data centre technician, data centre manager]
  areas: [systems administration, data centre operations]
  duty: keep servers and accounts running
  terms: [active directory, vmware, linux, patching, powershell, virtualisation, windows server, group policy, hyper-v, red hat, entra id, exchange server, veeam, citrix, server maintenance, bash scripting, san storage, nagios, vsphere, server migration, rhce, ansible]
  buys: [servers, backup, storage hardware]

- id: network-engineer
  name: Network engineer
  plural: network engineers
  is: it
  near: [information-security, systems-administrator, telecoms-technician]
  titles: [network engineer, network administrator, network architect, network technician, noc engineer, voip engineer, wireless engineer]
  areas: [network engineering, network operations, network infrastructure, unified communications]
  duty: design and run computer networks
  leads: choose network equipment and carriers
  terms: [cisco, ccna, bgp, sd-wan, routing and switching, wifi, ccnp, ccie, ospf, mpls, vlan, vpn, juniper, fortinet, meraki, lan, wan, load balancer, network monitoring, tcp ip, office network, sip trunk]
  buys: [networking equipment, internet connectivity, firewall]

- id: erp-consultant
  name: ERP consultant
  plural: ERP consultants
  near: [it, business-analyst, implementation]
  titles: [erp consultant, sap consultant, oracle consultant, netsuite consultant, netsuite administrator, dynamics consultant, workday consultant, functional consultant, abap developer, sap fico, sap architect, servicenow developer, servicenow consultant]
  areas: [erp, sap, netsuite, dynamics 365, finance systems, business central, oracle ebs, oracle fusion, s/4hana]
  duty: fit finance and operations software to a business
  terms: [erp implementation, s/4hana, erp migration, oracle fusion, odoo, erp selection, business central, sap mm, sap sd, abap, suitescript, epicor, infor, sage intacct, acumatica, peoplesoft, jd edwards, erp rollout, fit gap, cutover, d365, sap basis]

- id: crm-consultant
  name: Salesforce consultant
  plural: salesforce consultants
  near: [revenue-operations, erp-consultant, marketing-operations]
  titles: [salesforce consultant, salesforce administrator, salesforce admin, salesforce developer, salesforce architect, crm consultant, crm administrator, crm developer]
  areas: [salesforce crm, crm systems]
  duty: set up and customise CRM systems
  terms: [salesforce, sales cloud, crm implementation, crm migration, service cloud, apex code, lightning components, salesforce flows, pardot, hubspot setup, zoho crm, dynamics crm, pipedrive, marketing cloud, salesforce cpq, crm setup, crm customisation, appexchange, npsp, crm integration]

- id: automation-developer
  name: RPA developer
  plural: RPA developers
  near: [software-engineer, process-improvement]
  titles: [rpa developer, automation consultant, power platform developer, low code developer, rpa consultant]
  areas: [rpa, robotic process automation, intelligent automation, workflow automation]
  duty: automate repetitive office work with software
  terms: [uipath, zapier, power automate, airtable, n8n, blue prism, automation anywhere, make.com, power apps, no code, low code, workato, retool, apps script, vba macros, process automation, automating workflows, software bots, automate manual tasks, outsystems]

- id: information-security
  name: Security specialist
  plural: security specialists
  near: [privacy, network-engineer, it]
  titles: [security specialist, security engineer, security analyst, security architect, security consultant, security expert, security leader, cybersecurity engineer, cyber security engineer, information security officer, it security officer, isso, biso, iam engineer, cryptographer]
  heads: [ciso, chief information security officer, chief security officer, vciso, rssi]
  areas: [information security, infosec, cybersecurity, cyber security, cyber, it security, appsec, application security, product security, cloud security, network security, data security, security engineering, identity and access management, ot security, cyber risk, security architecture, iam, cyber resilience, informationssicherheit, cybersécurité, ciberseguridad, vulnerability management]
  at:
    - industries: [technology, financial-services]
      titles: [security manager, head of security, director of security, security director]
      areas: [security]
  industries: [cybersecurity]
  duty: defend systems and respond to attacks
  leads: own the security budget and choose its vendors
  terms: [soc 2, iso 27001, cissp, zero trust, ransomware, vulnerability management, phishing, threat modelling, cism, security posture, security programme, security awareness, edr, mfa, okta, data loss prevention, owasp, security audit, encryption, cyber attack, hacked, security roadmap, crowdstrike, privileged access, security policies]
  buys: [security software, endpoint protection, firewall, penetration testing, identity management, security awareness training, siem, email security, password manager, cloud security, cyber insurance, managed detection and response, compliance automation]

- id: penetration-tester
  name: Penetration tester
  plural: penetration testers
  is: information-security
  titles: [penetration tester, pentester, pen tester, ethical hacker, security researcher, vulnerability researcher, red teamer, bug bounty hunter]
  areas: [penetration testing, offensive security, red team]
  duty: break into systems to show where they are weak
  terms: [pen test, oscp, burp suite, bug bounty, exploit development, pentest, pentesting, red teaming, metasploit, kali linux, ethical hacking, vapt, vulnerability assessment, social engineering, owasp, hackerone, privilege escalation, cve, adversary simulation, security testing, fuzzing]

- id: incident-responder
  name: Incident responder
  plural: incident responders
  is: information-security
  titles: [incident responder, soc analyst, soc manager, threat hunter, malware analyst, detection engineer, digital forensics analyst]
  areas: [incident response, security operations, threat intelligence, digital forensics, dfir, cyber defence]
  duty: detect intrusions and clean up after breaches
  terms: [siem, data breach, threat hunting, malware, splunk, ransomware attack, mitre att&ck, alert triage, soar playbooks, edr, indicators of compromise, malware analysis, blue team, breach response, gcih, microsoft sentinel, yara, memory forensics, got hacked, security monitoring, threat detection]
  buys: [siem, managed detection and response, threat intelligence feeds]

- id: security-compliance
  name: Security compliance specialist
  plural: security compliance specialists
  is: information-security
  near: [compliance, internal-auditor, privacy]
  titles: [security compliance specialist, it auditor, iso 27001 auditor, soc 2 auditor, qualified security assessor]
  areas: [grc, security compliance, it audit, it risk, technology risk, information assurance, it compliance, security assurance, governance risk and compliance]
  duty: get systems through security audits
  terms: [soc 2, iso 27001, pci dss, fedramp, cmmc, cyber essentials, nist, hitrust, vanta, drata, isms, itgc, crisc, cisa certified, security questionnaire, vendor risk, nis2, audit readiness, control mapping, tisax, cobit, evidence collection]
  buys: [compliance automation, grc software]

- id: privacy
  name: Privacy specialist
  plural: privacy specialists
  near: [privacy-lawyer, compliance, information-security, in-house-counsel]
  titles: [privacy specialist, data protection officer, dpo, privacy officer, privacy engineer, privacy consultant, datenschutzbeauftragter]
  heads: [chief privacy officer]
  areas: [privacy, data privacy, data protection, information governance, datenschutz]
  duty: make sure personal data is handled lawfully
  leads: set privacy policy and vet vendors' use of data
  terms: [gdpr, ccpa, hipaa, dpia, subject access request, cipp, popia, data mapping, ropa, onetrust, dsar, cookie consent, privacy by design, privacy impact assessment, privacy programme, data retention, personal data, cipm, iapp, lgpd, consent management, data subject rights]
  buys: [privacy software, consent management]

- id: trust-and-safety
  name: Trust and safety specialist
  plural: trust and safety specialists
  near: [fraud, policy-analyst]
  titles: [trust and safety specialist, content moderator]
  areas: [trust and safety, content moderation, platform integrity, online safety, content policy]
  duty: keep abuse and scams off online platforms
  terms: [community guidelines, online harms, digital services act, age verification, abuse detection, harmful content, hate speech, misinformation, child safety online, policy enforcement, platform abuse, spam detection, transparency report, user reports, moderation queue, online harassment, election integrity, csam detection, user safety, account bans]
  buys: [moderation software, age verification]

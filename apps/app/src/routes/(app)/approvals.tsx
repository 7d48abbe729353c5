export { ApprovalsScreen as default } from '../../features/time/approvals/approvals-screen';

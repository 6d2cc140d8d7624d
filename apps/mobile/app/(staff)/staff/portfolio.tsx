export { PortfolioScreen as default } from '@/components/books/portfolio-screen';

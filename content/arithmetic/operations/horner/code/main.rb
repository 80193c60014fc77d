# Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
# Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
# Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.

def horner(coefficients, x)
  # Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
  coefficients.reduce { |value, coefficient| (value * x) + coefficient }
end

def horner_recursive(coefficients, degree, x)
  return coefficients.first if degree.zero?

  value = horner_recursive(coefficients, degree - 1, x)
  (value * x) + coefficients[degree]
end

# Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
def divide_by_binomial(coefficients, c)
  quotient = coefficients[0...-1]
  (1...quotient.size).each { |i| quotient[i] += quotient[i - 1] * c }
  quotient
end

def main
  degree, *coefficients, c = $stdin.read.split.map(&:to_i)
  puts horner(coefficients, c)
  puts horner_recursive(coefficients, degree, c)
  puts divide_by_binomial(coefficients, c).join(' ')
end

main if __FILE__ == $PROGRAM_NAME

# Odwrotność modulo: znajduje takie x, że a * x przystaje do 1 modulo m.
# Wejście: liczba zapytań, a potem pary liczb a i m.
# Wyjście: dla każdej pary odwrotność od 0 do m - 1 albo BRAK.

def modular_inverse(a, m)
  r, s = m, a % m
  x, y = 0, 1
  # Modulo m iloczyn a * x przystaje do r, natomiast a * y do s.
  until s.zero?
    quotient = r / s
    r, s = s, r - quotient * s
    x, y = y, x - quotient * y
  end
  # W r został NWD liczb a i m.
  r == 1 ? x % m : nil
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each_slice(2).first(query_count).each do |a, m|
    puts modular_inverse(a, m) || 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME

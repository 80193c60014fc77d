# Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
# Wejście: q, a potem q liczb całkowitych.
# Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.

def count_digits(n)
  rest = n.abs
  # Zaczynamy od 1, bo zero też ma jedną cyfrę.
  count = 1
  while rest >= 10
    rest /= 10
    count += 1
  end
  count
end

def sum_digits(n)
  rest = n.abs
  total = 0
  while rest.positive?
    rest, digit = rest.divmod(10)
    total += digit
  end
  total
end

def find_digital_root(n)
  root = n.abs
  root = sum_digits(root) while root >= 10
  root
end

def reverse_digits(n)
  rest = n.abs
  result = 0
  while rest.positive?
    rest, digit = rest.divmod(10)
    # Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
    result = (10 * result) + digit
  end
  n.negative? ? -result : result
end

def main
  $stdin.read.split.drop(1).map(&:to_i).each do |n|
    root = find_digital_root(n)
    puts [count_digits(n), sum_digits(n), root, reverse_digits(n)].join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME

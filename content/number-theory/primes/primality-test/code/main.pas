// Test pierwszości: szuka dzielnika nie większego od pierwiastka z liczby.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: dla każdej liczby wiersz TAK (pierwsza) albo NIE.
program Main;

{$mode objfpc}{$H+}

function IsPrime(N: Int64): Boolean;
var
  Divisor: Int64;
begin
  if N < 2 then
    Exit(False);
  if not Odd(N) then
    Exit(N = 2);
  // Liczba nieparzysta ma tylko nieparzyste dzielniki.
  Divisor := 3;
  // Iloraz w warunku zastępuje kwadrat, który grozi przepełnieniem.
  while Divisor <= N div Divisor do
  begin
    if N mod Divisor = 0 then
      Exit(False);
    Inc(Divisor, 2);
  end;
  Result := True;
end;

var
  QueryCount, I: Integer;
  N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(N);
    if IsPrime(N) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.

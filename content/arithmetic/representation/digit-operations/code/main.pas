// Działania na cyfrach: rozkłada liczbę na cyfry dzieleniem przez 10.
// Wejście: q, a potem q liczb całkowitych.
// Wyjście: liczba cyfr, ich suma, pierwiastek cyfrowy i odwrócona liczba.
program Main;

{$mode objfpc}{$H+}

function CountDigits(N: Int64): Integer;
begin
  N := Abs(N);
  // Zaczynamy od 1, bo zero też ma jedną cyfrę.
  Result := 1;
  while N >= 10 do
  begin
    N := N div 10;
    Inc(Result);
  end;
end;

function SumDigits(N: Int64): Integer;
begin
  N := Abs(N);
  Result := 0;
  while N > 0 do
  begin
    Result := Result + N mod 10;
    N := N div 10;
  end;
end;

function FindDigitalRoot(N: Int64): Integer;
begin
  Result := SumDigits(N);
  while Result >= 10 do
    Result := SumDigits(Result);
end;

function ReverseDigits(N: Int64): Int64;
var
  Rest: Int64;
begin
  Rest := Abs(N);
  Result := 0;
  while Rest > 0 do
  begin
    // Mnożenie przez 10 robi na końcu miejsce na odciętą cyfrę.
    Result := 10 * Result + Rest mod 10;
    Rest := Rest div 10;
  end;
  if N < 0 then
    Result := -Result;
end;

var
  QueryCount, I: Integer;
  N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(N);
    Write(CountDigits(N), ' ', SumDigits(N), ' ');
    WriteLn(FindDigitalRoot(N), ' ', ReverseDigits(N));
  end;
end.

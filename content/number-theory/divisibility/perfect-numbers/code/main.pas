// Liczby doskonałe i zaprzyjaźnione: bada sumę dzielników właściwych.
// Wejście: liczba zapytań, a potem dodatnie liczby całkowite.
// Wyjście: dla każdej suma oraz TAK/NIE: czy doskonała, czy zaprzyjaźniona.
program Main;

{$mode objfpc}{$H+}

function SumProperDivisors(N: Int64): Int64;
var
  D: Int64;
begin
  if N < 2 then
    Exit(0);
  // Z pary (1, N) dzielnikiem właściwym jest tylko jedynka.
  Result := 1;
  D := 2;
  while D * D <= N do
  begin
    if N mod D = 0 then
    begin
      Inc(Result, D);
      // Pierwiastek z N dodajemy tylko raz.
      if D * D <> N then
        Inc(Result, N div D);
    end;
    Inc(D);
  end;
end;

function IsPerfect(N: Int64): Boolean;
begin
  Result := SumProperDivisors(N) = N;
end;

function IsAmicable(N: Int64): Boolean;
var
  M: Int64;
begin
  // Tylko M może być drugą liczbą w parze.
  M := SumProperDivisors(N);
  Result := (M <> N) and (SumProperDivisors(M) = N);
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');

var
  QueryCount, I: Integer;
  N: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(N);
    Write(SumProperDivisors(N), ' ');
    WriteLn(Answers[IsPerfect(N)], ' ', Answers[IsAmicable(N)]);
  end;
end.

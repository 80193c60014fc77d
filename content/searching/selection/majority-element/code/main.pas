// Wyszukiwanie lidera: znajduje wartość zajmującą ponad połowę ciągu.
// Wejście: n, a potem n liczb.
// Wyjście: lider albo BRAK.
program Main;

{$mode objfpc}{$H+}

// Zwraca True, jeśli wartość zapisana w Candidate jest liderem.
function FindMajority(const Values: array of Integer;
  out Candidate: Integer): Boolean;
var
  Surplus, OccurrenceCount, Value: Integer;
begin
  Candidate := 0;
  // Przeczytane liczby to pary różnych wartości i Surplus kopii kandydata.
  Surplus := 0;
  for Value in Values do
  begin
    if Surplus = 0 then
      Candidate := Value;
    if Value = Candidate then
      Inc(Surplus)
    else
      Dec(Surplus);
  end;

  // Jakiś kandydat zostaje także wtedy, gdy lidera nie ma.
  OccurrenceCount := 0;
  for Value in Values do
    if Value = Candidate then
      Inc(OccurrenceCount);
  Result := OccurrenceCount > Length(Values) div 2;
end;

var
  Values: array of Integer;
  Count, Majority, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  if FindMajority(Values, Majority) then
    WriteLn(Majority)
  else
    WriteLn('BRAK');
end.

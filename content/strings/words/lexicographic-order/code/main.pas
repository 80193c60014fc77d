// Porządek leksykograficzny: porównuje napisy według kodów znaków.
// Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
// Wyjście: znak <, = albo > dla każdej pary.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  RelationSymbols: array[-1..1] of Char = ('<', '=', '>');

// Zwraca -1, gdy First < Second, 1, gdy First > Second, a inaczej 0.
function CompareTexts(const First, Second: string): Integer;
var
  I: Integer;
begin
  // Bajty UTF-8 dają ten sam porządek co kody znaków.
  for I := 1 to Min(Length(First), Length(Second)) do
    if First[I] <> Second[I] then
      Exit(CompareValue(Ord(First[I]), Ord(Second[I])));
  // Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
  Result := CompareValue(Length(First), Length(Second));
end;

var
  PairCount, I: Integer;
  First, Second: string;
begin
  ReadLn(PairCount);
  for I := 1 to PairCount do
  begin
    ReadLn(First);
    ReadLn(Second);
    WriteLn(RelationSymbols[CompareTexts(First, Second)]);
  end;
end.

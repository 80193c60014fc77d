// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q niepustych nazwisk z liter A–Z dowolnej wielkości.
// Wyjście: kod każdego nazwiska w osobnym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  CodeLength = 4;

function GetDigit(Letter: Char): Char;
begin
  case UpCase(Letter) of
    'B', 'F', 'P', 'V': Result := '1';
    'C', 'G', 'J', 'K', 'Q', 'S', 'X', 'Z': Result := '2';
    'D', 'T': Result := '3';
    'L': Result := '4';
    'M', 'N': Result := '5';
    'R': Result := '6';
  else
    Result := '0';
  end;
end;

function Soundex(const Name: string): string;
var
  I: Integer;
  Digit, Previous: Char;
begin
  Result := UpCase(Name[1]);
  Previous := GetDigit(Name[1]);
  for I := 2 to Length(Name) do
  begin
    // H i W, inaczej niż samogłoski, nie przerywają serii.
    if UpCase(Name[I]) in ['H', 'W'] then
      Continue;
    Digit := GetDigit(Name[I]);
    if (Digit <> '0') and (Digit <> Previous) then
      Result := Result + Digit;
    if Length(Result) = CodeLength then
      Break;
    Previous := Digit;
  end;
  Result := Result + StringOfChar('0', CodeLength - Length(Result));
end;

var
  Q, I: Integer;
  Name: string;
begin
  ReadLn(Q);
  for I := 1 to Q do
  begin
    ReadLn(Name);
    WriteLn(Soundex(Name));
  end;
end.

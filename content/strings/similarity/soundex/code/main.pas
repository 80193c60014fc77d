// Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
// Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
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
  Letter, Digit, Previous: Char;
begin
  Result := '';
  Previous := '0';
  for Letter in Name do
  begin
    if not (Letter in ['A'..'Z', 'a'..'z']) then
      Continue;
    Digit := GetDigit(Letter);
    if Result = '' then
      Result := UpCase(Letter)
    else if (Digit <> '0') and (Digit <> Previous) then
      Result := Result + Digit;
    if Length(Result) = CodeLength then
      Break;
    // H i W, inaczej niż samogłoski, nie przerywają serii.
    if not (UpCase(Letter) in ['H', 'W']) then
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

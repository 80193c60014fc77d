// Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
// Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
// Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.
program Main;

{$mode objfpc}{$H+}

const
  Digits: string = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function ConvertFromBase(const Numeral: string; Base: Integer): Int64;
var
  Symbol: Char;
begin
  Result := 0;
  // Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
  for Symbol in Numeral do
    if Symbol <> '-' then
      Result := Result * Base + (Pos(UpCase(Symbol), Digits) - 1);
  if Numeral[1] = '-' then
    Result := -Result;
end;

function ConvertToBase(Value: Int64; Base: Integer): string;
var
  Magnitude: Int64;
begin
  Result := '';
  Magnitude := Abs(Value);
  // Reszty to cyfry od ostatniej, więc każdą dopisujemy z lewej.
  repeat
    Result := Digits[Magnitude mod Base + 1] + Result;
    Magnitude := Magnitude div Base;
  until Magnitude = 0;
  if Value < 0 then
    Result := '-' + Result;
end;

function ConvertToBaseRecursive(Value: Int64; Base: Integer): string;
begin
  if Value < 0 then
    Result := '-' + ConvertToBaseRecursive(-Value, Base)
  else if Value < Base then
    Result := Digits[Value + 1]
  else
    Result := ConvertToBaseRecursive(Value div Base, Base) +
      Digits[Value mod Base + 1];
end;

// Read wczytuje do napisu cały wiersz, więc słowo składamy ze znaków.
function ReadToken: string;
var
  Symbol: Char;
begin
  Result := '';
  while not Eof do
  begin
    Read(Symbol);
    if Symbol > ' ' then
      Result := Result + Symbol
    else if Result <> '' then
      Break;
  end;
end;

var
  QueryCount, SourceBase, TargetBase, I: Integer;
  Numeral: string;
  Value: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Numeral := ReadToken;
    Read(SourceBase, TargetBase);
    Value := ConvertFromBase(Numeral, SourceBase);
    Write(ConvertToBase(Value, TargetBase), ' ');
    WriteLn(ConvertToBaseRecursive(Value, TargetBase));
  end;
end.

// Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
// Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
// Wyjście: TAK albo NIE dla każdego numeru.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  Digits = ['0'..'9'];
  Letters = ['A'..'Z'];

function ComputeIbanRemainder(const Iban: string): Integer;
var
  Symbol: Char;
begin
  Result := 0;
  // Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
  for Symbol in Copy(Iban, 5) + Copy(Iban, 1, 4) do
    if Symbol in Letters then
      Result := (Result * 100 + Ord(Symbol) - Ord('A') + 10) mod 97
    else
      Result := (Result * 10 + Ord(Symbol) - Ord('0')) mod 97;
end;

function MatchesAlphabet(const S: string; Alphabet: TSysCharSet): Boolean;
var
  Symbol: Char;
begin
  for Symbol in S do
    if not (Symbol in Alphabet) then
      Exit(False);
  Result := True;
end;

function HasValidFormat(const Iban: string): Boolean;
begin
  if Iban.StartsWith('PL') then
    Exit((Length(Iban) = 28) and MatchesAlphabet(Copy(Iban, 3), Digits));
  Result := (Length(Iban) >= 15) and (Length(Iban) <= 34) and
    MatchesAlphabet(Copy(Iban, 1, 2), Letters) and
    MatchesAlphabet(Copy(Iban, 3, 2), Digits) and
    MatchesAlphabet(Copy(Iban, 5), Digits + Letters);
end;

function IsValidIban(const Iban: string): Boolean;
begin
  // Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
  Result := HasValidFormat(Iban) and
    (StrToInt(Copy(Iban, 3, 2)) in [2..98]) and
    (ComputeIbanRemainder(Iban) = 1);
end;

var
  QueryCount, I: Integer;
  Line: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    if IsValidIban(UpperCase(Line.Replace(' ', ''))) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.

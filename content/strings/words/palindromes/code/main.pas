// Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
// Wejście: q, a potem q wierszy tekstu w UTF-8.
// Wyjście: TAK albo NIE dla każdego wiersza.
program Main;

{$mode objfpc}{$H+}

uses
  Character;

function IsPalindrome(const S: UnicodeString): Boolean;
var
  Left, Right: Integer;
begin
  Left := 1;
  Right := Length(S);
  // Znaki poza przedziałem od Left do Right tworzą zgodne pary.
  while Left < Right do
  begin
    if S[Left] <> S[Right] then
      Exit(False);
    Inc(Left);
    Dec(Right);
  end;
  Result := True;
end;

// Zostawia cyfry oraz litery zamienione na małe.
function NormalizeText(const S: UnicodeString): UnicodeString;
var
  Symbol: UnicodeChar;
  Count: Integer;
begin
  Result := '';
  SetLength(Result, Length(S));
  Count := 0;
  for Symbol in S do
    if IsLetterOrDigit(Symbol) then
    begin
      Inc(Count);
      Result[Count] := ToLower(Symbol);
    end;
  SetLength(Result, Count);
end;

var
  QueryCount, I: Integer;
  Line: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    if IsPalindrome(NormalizeText(UTF8Decode(Line))) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.

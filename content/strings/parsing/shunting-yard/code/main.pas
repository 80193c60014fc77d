// Algorytm stacji rozrządowej: zamienia wyrażenie infiksowe na ONP.
// Wejście: q, a potem q wyrażeń z nawiasami i operatorami + - * / ^.
// Wyjście: tokeny każdego wyrażenia w kolejności ONP; BRAK przy złej składni.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  OperandSymbols = ['A'..'Z', 'a'..'z', '0'..'9'];

function IsOperand(const Token: string): Boolean;
begin
  Result := Token[1] in OperandSymbols;
end;

function GetPrecedence(const Token: string): Integer;
begin
  case Token[1] of
    '+', '-': Result := 1;
    '*', '/': Result := 2;
    '^': Result := 3;
  else
    Result := 0;
  end;
end;

function HasPrecedence(const Top, Incoming: string): Boolean;
begin
  // Potęgowanie jest prawostronnie łączne, więc remis nie zdejmuje szczytu.
  if Incoming = '^' then
    Result := GetPrecedence(Top) > GetPrecedence(Incoming)
  else
    Result := GetPrecedence(Top) >= GetPrecedence(Incoming);
end;

function IsWellFormed(const Tokens: TStringArray): Boolean;
var
  ExpectsOperand: Boolean = True;
  Depth: Integer = 0;
  Token: string;
begin
  for Token in Tokens do
    if ExpectsOperand and (Token = '(') then
      Inc(Depth)
    else if ExpectsOperand and IsOperand(Token) then
      ExpectsOperand := False
    else if not ExpectsOperand and (Token = ')') and (Depth > 0) then
      Dec(Depth)
    else if not ExpectsOperand and (GetPrecedence(Token) > 0) then
      ExpectsOperand := True
    else
      Exit(False);
  Result := not ExpectsOperand and (Depth = 0);
end;

// Przy złej składni zwraca pustą tablicę.
function ConvertToRpn(const Tokens: TStringArray): TStringArray;
var
  Stack: TStringArray = nil;
  Size: Integer = 0;
  OutputCount: Integer = 0;
  Token: string;

  procedure AppendOutput(const Item: string);
  begin
    Result[OutputCount] := Item;
    Inc(OutputCount);
  end;

  procedure PushToken;
  begin
    Stack[Size] := Token;
    Inc(Size);
  end;

  procedure MoveTopToOutput;
  begin
    Dec(Size);
    AppendOutput(Stack[Size]);
  end;

begin
  Result := nil;
  if not IsWellFormed(Tokens) then
    Exit;
  SetLength(Result, Length(Tokens));
  SetLength(Stack, Length(Tokens));
  for Token in Tokens do
    if IsOperand(Token) then
      AppendOutput(Token)
    else if Token = '(' then
      PushToken
    else if Token = ')' then
    begin
      while Stack[Size - 1] <> '(' do
        MoveTopToOutput;
      Dec(Size);
    end
    else
    begin
      // Nawias otwierający ma priorytet 0, więc zatrzymuje tę pętlę.
      while (Size > 0) and HasPrecedence(Stack[Size - 1], Token) do
        MoveTopToOutput;
      PushToken;
    end;
  while Size > 0 do
    MoveTopToOutput;
  SetLength(Result, OutputCount);
end;

function SplitTokens(const Expression: string): TStringArray;
var
  TokenCount: Integer = 0;
  Previous: Char = ' ';
  Symbol: Char;
begin
  Result := nil;
  SetLength(Result, Length(Expression));
  for Symbol in Expression do
  begin
    if (Previous in OperandSymbols) and (Symbol in OperandSymbols) then
      Result[TokenCount - 1] := Result[TokenCount - 1] + Symbol
    else if Symbol > ' ' then
    begin
      Result[TokenCount] := Symbol;
      Inc(TokenCount);
    end;
    Previous := Symbol;
  end;
  SetLength(Result, TokenCount);
end;

var
  QueryCount, I: Integer;
  Line: string;
  RpnTokens: TStringArray;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    RpnTokens := ConvertToRpn(SplitTokens(Line));
    if RpnTokens = nil then
      WriteLn('BRAK')
    else
      WriteLn(string.Join(' ', RpnTokens));
  end;
end.

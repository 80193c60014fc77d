' Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
' Wejście: q, a potem q wierszy tekstu w UTF-8.
' Wyjście: TAK albo NIE dla każdego wiersza.
Option Strict On

Imports System
Imports System.Text

Module Program
    Function IsPalindrome(text As String) As Boolean
        Dim left As Integer = 0
        Dim right As Integer = text.Length - 1
        ' Znaki poza przedziałem od left do right tworzą zgodne pary.
        While left < right
            If text(left) <> text(right) Then
                Return False
            End If
            left += 1
            right -= 1
        End While
        Return True
    End Function

    ' Zostawia cyfry oraz litery zamienione na małe.
    Function NormalizeText(text As String) As String
        Dim normalized As New StringBuilder()
        For Each character As Char In text
            If Char.IsLetterOrDigit(character) Then
                normalized.Append(Char.ToLowerInvariant(character))
            End If
        Next
        Return normalized.ToString()
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim text As String = NormalizeText(If(Console.ReadLine(), ""))
            Console.WriteLine(If(IsPalindrome(text), "TAK", "NIE"))
        Next
    End Sub
End Module

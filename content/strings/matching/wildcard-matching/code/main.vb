' Dopasowanie wzorca, w którym ? zastępuje jeden znak, a * dowolny napis.
' Wejście: q, a potem q par wierszy: tekst i wzorzec.
' Wyjście: dla każdej pary TAK, jeśli pasuje cały tekst, albo NIE.
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function MatchWildcard(text As String, pattern As String) As Boolean
        Dim i As Integer = 0
        Dim j As Integer = 0
        Dim starIndex As Integer = -1
        ' Od tej pozycji tekstu przykładamy blok stojący za ostatnią gwiazdką.
        Dim blockStart As Integer = 0
        While i < text.Length
            Dim hasSymbol As Boolean = j < pattern.Length
            If hasSymbol AndAlso pattern(j) = "*"c Then
                starIndex = j
                blockStart = i
                j += 1
            ElseIf hasSymbol AndAlso
                   (pattern(j) = "?"c OrElse pattern(j) = text(i)) Then
                i += 1
                j += 1
            ElseIf starIndex >= 0 Then
                ' Nawrót: ostatnia gwiazdka pochłania o jeden znak więcej.
                blockStart += 1
                i = blockStart
                j = starIndex + 1
            Else
                Return False
            End If
        End While
        ' Do pustej reszty tekstu pasują już tylko gwiazdki.
        Return pattern.Skip(j).All(Function(symbol) symbol = "*"c)
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For query As Integer = 1 To queryCount
            Dim text As String = If(Console.ReadLine(), "")
            Dim pattern As String = If(Console.ReadLine(), "")
            Console.WriteLine(If(MatchWildcard(text, pattern), "TAK", "NIE"))
        Next
    End Sub
End Module

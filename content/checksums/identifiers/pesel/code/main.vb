' Numer PESEL: sprawdza poprawność, odczytuje datę urodzenia i płeć.
' Wejście: q, a potem q numerów w osobnych wierszach.
' Wyjście: dla każdego numeru data RRRR-MM-DD i płeć (K, M) albo NIE.
Option Strict On

Imports System
Imports System.Text.RegularExpressions

Class Person
    Public Property BirthDate As DateOnly
    Public Property Sex As Char
End Class

Module Program
    ReadOnly Weights As Integer() = {1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1}
    ReadOnly Centuries As Integer() = {1900, 2000, 2100, 2200, 1800}

    Function HasValidChecksum(pesel As String) As Boolean
        Dim sum As Integer = 0
        For i As Integer = 0 To Weights.Length - 1
            sum += Weights(i) * Integer.Parse(pesel.Substring(i, 1))
        Next
        Return sum Mod 10 = 0
    End Function

    ' Dla błędnego numeru zwraca Nothing.
    Function ParsePesel(pesel As String) As Person
        If Not Regex.IsMatch(pesel, "\A[0-9]{11}\z") OrElse
            Not HasValidChecksum(pesel) Then
            Return Nothing
        End If
        ' Iloraz z dzielenia kodu przez 20 wskazuje stulecie, a reszta miesiąc.
        Dim monthCode As Integer = Integer.Parse(pesel.Substring(2, 2))
        Dim century As Integer = Centuries(monthCode \ 20)
        Dim year As Integer = century + Integer.Parse(pesel.Substring(0, 2))
        Dim month As Integer = monthCode Mod 20
        Dim day As Integer = Integer.Parse(pesel.Substring(4, 2))
        If month < 1 OrElse month > 12 OrElse
            day < 1 OrElse day > Date.DaysInMonth(year, month) Then
            Return Nothing
        End If
        Dim sexDigit As Integer = Integer.Parse(pesel.Substring(9, 1))
        Return New Person With {
            .BirthDate = New DateOnly(year, month, day),
            .Sex = If(sexDigit Mod 2 = 0, "K"c, "M"c)
        }
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim person As Person = ParsePesel(If(Console.ReadLine(), ""))
            If person Is Nothing Then
                Console.WriteLine("NIE")
            Else
                Console.WriteLine($"{person.BirthDate:O} {person.Sex}")
            End If
        Next
    End Sub
End Module

' ISBN i EAN-13: sprawdza numery i zamienia ISBN-10 na ISBN-13.
' Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
' Wyjście: dla każdego numeru jego 13 cyfr albo NIE, gdy jest błędny.
Option Strict On

Imports System
Imports System.Text.RegularExpressions
Imports Microsoft.VisualBasic

Module Program
    ' Jedyną dozwoloną literą jest końcowe X, które oznacza 10.
    Function GetValue(symbol As Char) As Integer
        Return If(Char.IsDigit(symbol), AscW(symbol) - AscW("0"c), 10)
    End Function

    ' Korzysta tylko z dwunastu pierwszych cyfr.
    Function ComputeEanCheckDigit(digits As String) As Integer
        Dim sum As Integer = 0
        For i As Integer = 0 To 10 Step 2
            sum += GetValue(digits(i)) + 3 * GetValue(digits(i + 1))
        Next
        Return (10 - sum Mod 10) Mod 10
    End Function

    Function IsValidEan13(ean As String) As Boolean
        Return Regex.IsMatch(ean, "\A[0-9]{13}\z") AndAlso
            ComputeEanCheckDigit(ean) = GetValue(ean(12))
    End Function

    Function IsValidIsbn10(isbn As String) As Boolean
        If Not Regex.IsMatch(isbn, "\A[0-9]{9}[0-9Xx]\z") Then
            Return False
        End If
        Dim sum As Integer = 0
        For i As Integer = 0 To 9
            sum += (10 - i) * GetValue(isbn(i))
        Next
        Return sum Mod 11 = 0
    End Function

    Function ConvertToIsbn13(isbn As String) As String
        ' Stary znak kontrolny pochodzi z innego wzoru, więc go odrzucamy.
        Dim digits As String = "978" & isbn.Substring(0, 9)
        Return digits & ComputeEanCheckDigit(digits).ToString()
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = If(Console.ReadLine(), "")
            Dim number As String = Regex.Replace(line, "[ -]", "")
            If IsValidIsbn10(number) Then
                Console.WriteLine(ConvertToIsbn13(number))
            Else
                Console.WriteLine(If(IsValidEan13(number), number, "NIE"))
            End If
        Next
    End Sub
End Module

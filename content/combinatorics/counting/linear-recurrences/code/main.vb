' Rekurencja liniowa: oblicza odległy wyraz ciągu, potęgując macierz.
' Wejście: k, n i moduł, potem k współczynników i k wyrazów początkowych.
' Wyjście: reszta z dzielenia wyrazu o indeksie n przez moduł.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function SolveLinearRecurrence(coefficients As Long(),
                                   initialTerms As Long(),
                                   n As Long, modulus As Long) As Long
        Dim k As Integer = coefficients.Length
        Dim power(k - 1, k - 1) As Long
        Dim state(k - 1, 0) As Long
        ' Jedynki przesuwają stan, a ostatni wiersz daje nowy wyraz.
        For i As Integer = 0 To k - 2
            power(i, i + 1) = 1
        Next
        For i As Integer = 0 To k - 1
            power(k - 1, i) = ReduceModulo(coefficients(k - 1 - i), modulus)
            state(i, 0) = ReduceModulo(initialTerms(i), modulus)
        Next
        ' Iloczyn `power^n * state` nie zmienia się między obrotami pętli.
        While n > 0
            If n Mod 2 = 1 Then
                state = MultiplyMatrices(power, state, modulus)
            End If
            power = MultiplyMatrices(power, power, modulus)
            n \= 2
        End While
        Return state(0, 0)
    End Function

    Function MultiplyMatrices(left As Long(,), right As Long(,),
                              modulus As Long) As Long(,)
        Dim product(left.GetUpperBound(0), right.GetUpperBound(1)) As Long
        For i As Integer = 0 To product.GetUpperBound(0)
            For j As Integer = 0 To product.GetUpperBound(1)
                Dim sum As Long = 0
                ' Reszta po każdym dodawaniu utrzymuje sumę w 64 bitach.
                For t As Integer = 0 To right.GetUpperBound(0)
                    sum = (sum + left(i, t) * right(t, j)) Mod modulus
                Next
                product(i, j) = sum
            Next
        Next
        Return product
    End Function

    Function ReduceModulo(value As Long, modulus As Long) As Long
        Return (value Mod modulus + modulus) Mod modulus
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim k As Integer = Integer.Parse(tokens(0))
        Dim n As Long = Long.Parse(tokens(1))
        Dim modulus As Long = Long.Parse(tokens(2))
        Dim coefficients(k - 1) As Long
        Dim terms(k - 1) As Long
        For i As Integer = 0 To k - 1
            coefficients(i) = Long.Parse(tokens(3 + i))
            terms(i) = Long.Parse(tokens(3 + k + i))
        Next
        Console.WriteLine(
            SolveLinearRecurrence(coefficients, terms, n, modulus))
    End Sub
End Module

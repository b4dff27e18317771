"""Verifies the JWS format in which the App Store signs transactions and notifications."""

from datetime import datetime
from typing import TypeVar

from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jose import JOSEError, jws
from pydantic import Base64Bytes, BaseModel

from ritma.billing.app_store.payloads import SignedPayload
from ritma.billing.errors import InvalidReceiptError

# The SHA-256 fingerprint of "Apple Root CA - G3".
APPLE_ROOT_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    InvalidSignature,
    JOSEError,
    RecursionError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)

Payload = TypeVar("Payload", bound=SignedPayload)


class SignatureHeader(BaseModel):
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


def decode_signed_payload(token: str, model: type[Payload], root_fingerprint: str) -> Payload:
    """Return the payload of `token`, or raise `InvalidReceiptError`."""
    try:
        header = SignatureHeader.model_validate(jws.get_unverified_header(token))
        chain = [x509.load_der_x509_certificate(certificate) for certificate in header.x5c]
        verify_chain(chain, root_fingerprint)
        leaf_key = chain[0].public_key()
        leaf_pem = leaf_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        payload = model.model_validate_json(jws.verify(token, leaf_pem, algorithms=["ES256"]))
        verify_validity_periods(chain, payload.signed_date)
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError from error
    return payload


def verify_chain(chain: list[x509.Certificate], root_fingerprint: str) -> None:
    leaf, intermediate, root = chain
    if root.fingerprint(SHA256()).hex() != root_fingerprint:
        raise ValueError("The root certificate does not match root_fingerprint.")
    intermediate.verify_directly_issued_by(root)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a certificate authority.")
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)


def verify_validity_periods(chain: list[x509.Certificate], signed_date: datetime) -> None:
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
            raise ValueError(f"{certificate.subject} was not valid at {signed_date}.")
